import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { advanceTime, launchApp, pressButton, renderApp } from '../support/renderApp';
import { pressRadio, readStoredProfile } from '../support/settings';

const SKIPPING_BUTTONS = ['Get started', 'Continue', 'Continue', 'Not now', 'Not now'];

const renderStep = async (stepNumber, serviceOverrides) => {
  const services = await renderApp({ profile: null, services: serviceOverrides });
  for (const name of SKIPPING_BUTTONS.slice(0, stepNumber - 1)) await pressButton(name);
  return services;
};

const expectStep = (stepNumber) =>
  expect(screen.getByRole('progressbar', { name: `Step ${stepNumber} of 5` })).toBeOnTheScreen();

const expectSessionsList = () =>
  expect(screen.getByRole('heading', { name: 'Sessions' })).toBeOnTheScreen();

describe('first run', () => {
  it('opens on an illustrated explanation of pronation', async () => {
    await renderStep(1);

    expect(screen.getByText(/That turn is pronation/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /forearm turns inward/ })).toBeOnTheScreen();
  });

  it('says that a paired watch is needed and that none is paired', async () => {
    await renderStep(2, { watchLink: createFakeWatchLink({ pairingStatus: 'notPaired' }) });

    expect(screen.getByText(/You need a paired watch/)).toBeOnTheScreen();
    expect(screen.getByText(/Watch not paired/)).toBeOnTheScreen();
  });

  it('stores the handedness and mirrors the picture', async () => {
    const services = await renderStep(3);

    await pressRadio('Left-handed');

    expect(screen.getByRole('img', { name: /on the left arm/ })).toBeOnTheScreen();
    expect(readStoredProfile(services).handedness).toBe('left');
  });

  it('explains privacy beside the health request', async () => {
    await renderStep(4);

    expect(screen.getByText(/No account, no internet, no cloud backup/)).toBeOnTheScreen();
  });

  it('asks for no permission when both steps are skipped', async () => {
    const { healthStore, notifications } = await renderStep(5);

    await pressButton('Not now');

    expectSessionsList();
    expect(healthStore.requestCount).toBe(0);
    expect(await notifications.getPermission()).toBe('undetermined');
  });

  it('turns health sync on and obtains the notification permission when both are allowed', async () => {
    const services = await renderStep(4);

    await pressButton('Allow');
    await pressButton('Allow');

    expectSessionsList();
    expect(readStoredProfile(services).healthSyncEnabled).toBe(true);
    expect(await services.notifications.getPermission()).toBe('granted');
  });

  it.each([
    ['denied', 'Apple Health access was not allowed, so health sync is off.'],
    ['unavailable', 'Apple Health is not available, so health sync is off.'],
  ])('explains and continues when the health store is %s', async (permission, expectedMessage) => {
    await renderStep(4, { healthStore: createFakeHealthStore({ permission }) });

    await pressButton('Allow');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expectStep(5);
  });

  it('finishes when notifications are refused', async () => {
    await renderStep(5, { notifications: createFakeNotifications({ permission: 'denied' }) });

    await pressButton('Allow');

    expectSessionsList();
  });

  it('offers only Continue on returning to a step that was allowed', async () => {
    await renderStep(4);
    await pressButton('Allow');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it('stays on the last step and says so when the profile cannot be saved', async () => {
    const { keyValueStore } = await renderStep(5);
    keyValueStore.failWrites();

    await pressButton('Not now');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expectStep(5);
  });

  it('is shown once', async () => {
    const services = await renderStep(6);

    screen.unmount();
    await launchApp(services);

    expectSessionsList();
  });

  if (Platform.OS === 'android') {
    it('goes to the previous step with the system back button', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderStep(3);
      const [, handleBackPress] = addEventListener.mock.lastCall;

      await act(async () => expect(handleBackPress()).toBe(true));
      await advanceTime();

      expectStep(2);
    });
  }
});
