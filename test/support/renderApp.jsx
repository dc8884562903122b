import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { createFakeServices } from '../fakes/fakeServices';

/** A Sunday evening. */
export const DEFAULT_NOW = '2027-01-10T20:00:00Z';

const ANIMATION_DURATION_MS = 1000;
const LAYOUT = { x: 0, y: 0, width: 326, height: 600 };

/** Lets pending storage calls, effects and animations finish. */
export const advanceTime = (durationMs = ANIMATION_DURATION_MS) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const sendPayloads = async ({ watchLink }, payloads) => {
  await act(async () => {
    for (const payload of payloads) {
      watchLink.watchSide.sendPayload(JSON.stringify(payload), payload.session.id);
    }
  });
  await advanceTime();
};

/** Mounts the app on `services` as they are, for example to relaunch it after `screen.unmount()`. */
export const launchApp = async (services) => {
  AppState.addEventListener.mockClear();
  render(<App services={services} />, { wrapper: SafeAreaProvider });
  await advanceTime();
};

/**
 * Renders the real app at a fixed time and returns its stand-in services. `profile` overrides a
 * profile that has completed first run; null stores none. The watch then delivers `payloads`.
 */
export const renderApp = async ({
  now = DEFAULT_NOW,
  profile = {},
  payloads = [],
  services: serviceOverrides,
} = {}) => {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices(serviceOverrides);
  if (profile) {
    const storedProfile = { ...DEFAULT_PROFILE, hasCompletedFirstRun: true, ...profile };
    await services.keyValueStore.setItem(PROFILE_KEY, JSON.stringify(storedProfile));
  }
  await launchApp(services);
  if (payloads.length > 0) await sendPayloads(services, payloads);
  return services;
};

export const pressElement = async (element) => {
  await act(async () => fireEvent.press(element));
  await advanceTime();
};

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));

export const openTab = (name) => pressElement(screen.getByRole('tab', { name }));

/** Jest lays nothing out, so this reports a phone-sized layout to every view that measures itself. */
export const simulateLayout = async () => {
  const views = screen.root.findAll((node) => typeof node.type === 'string' && node.props.onLayout);
  await act(async () => {
    for (const view of views) {
      view.props.onLayout({ nativeEvent: { layout: LAYOUT }, persist: () => {} });
    }
  });
};

export const returnToForeground = async () => {
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await advanceTime();
};
