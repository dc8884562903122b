import { screen } from '@testing-library/react-native';
import { buildPayload } from './builders';
import { pressElement, renderApp, simulateLayout } from './renderApp';

export const openNewestReport = async () => {
  await pressElement(screen.getAllByRole('button', { name: /\d swings?, / })[0]);
  await simulateLayout();
};

/** Renders the app with `payload` as its only session, opens the report and returns the services. */
export const renderReport = async (payload = buildPayload(), appOptions = {}) => {
  const services = await renderApp({ payloads: [payload], ...appOptions });
  await openNewestReport();
  return services;
};
