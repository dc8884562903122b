import { screen } from '@testing-library/react-native';
import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { openTab, pressElement, renderApp } from './renderApp';

/** Takes the options of renderApp and returns its services. */
export const renderSettings = async (options) => {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
};

export const getSwitch = (name) => screen.getByRole('switch', { name });

export const pressSwitch = (name) => pressElement(getSwitch(name));

export const pressRadio = (name) => pressElement(screen.getByRole('radio', { name }));

export const readStoredProfile = ({ keyValueStore }) =>
  JSON.parse(keyValueStore.entries.get(PROFILE_KEY));
