import { screen } from '@testing-library/react-native';
import { SUMMARY_KEY_PREFIX } from '../../src/storage/storageKeys';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { buildPayload } from '../support/builders';
import {
  advanceTime,
  launchApp,
  pressButton,
  returnToForeground,
  sendPayloads,
} from '../support/renderApp';
import { getSwitch, pressSwitch, readStoredProfile, renderSettings } from '../support/settings';

const SYNCING_PROFILE = { healthSyncEnabled: true };

const relaunchApp = async (services) => {
  screen.unmount();
  await launchApp(services);
};

const renderWithFailedWrite = async () => {
  const services = await renderSettings({ profile: SYNCING_PROFILE });
  services.healthStore.isFailing = true;
  await sendPayloads(services, [buildPayload()]);
  services.healthStore.isFailing = false;
  return services;
};

describe('health sync', () => {
  it('acceptance check 11: with permission granted, a new session becomes a badminton workout', async () => {
    const services = await renderSettings();
    await pressSwitch('Health sync');
    const hr = [
      { t: 0, bpm: 120 },
      { t: 10, bpm: 150 },
    ];
    const payload = buildPayload({ activeSeconds: 1800, calories: 210, hr });

    await sendPayloads(services, [payload]);

    expect(getSwitch('Health sync')).toBeChecked();
    expect(services.healthStore.workouts).toEqual([
      {
        sessionId: payload.session.id,
        activityType: 'badminton',
        durationS: 1800,
        energyKcal: 210,
        hrSamples: hr,
      },
    ]);
  });

  it('writes earlier sessions only once it is turned on', async () => {
    const { healthStore } = await renderSettings({ payloads: [buildPayload(), buildPayload()] });
    expect(healthStore.writeCount).toBe(0);

    await pressSwitch('Health sync');

    expect(healthStore.writeCount).toBe(2);
  });

  it('writes nothing after it is turned off', async () => {
    const services = await renderSettings({ profile: SYNCING_PROFILE });

    await pressSwitch('Health sync');
    await sendPayloads(services, [buildPayload()]);

    expect(services.healthStore.writeCount).toBe(0);
  });

  it('starts no write while another is in progress', async () => {
    const services = await renderSettings({ profile: SYNCING_PROFILE });
    const writeWorkout = jest
      .spyOn(services.healthStore, 'writeWorkout')
      .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 5000)));

    await sendPayloads(services, [buildPayload()]);
    await sendPayloads(services, [buildPayload()]);
    expect(writeWorkout).toHaveBeenCalledTimes(1);

    await advanceTime(10000);
    await advanceTime(10000);
    expect(writeWorkout).toHaveBeenCalledTimes(2);
  });

  it('does not write a synced session again after a relaunch', async () => {
    const services = await renderSettings({ profile: SYNCING_PROFILE, payloads: [buildPayload()] });

    await relaunchApp(services);

    expect(services.healthStore.writeCount).toBe(1);
  });

  it('retries a failed write on the next launch', async () => {
    const services = await renderWithFailedWrite();
    expect(services.healthStore.workouts).toEqual([]);

    await relaunchApp(services);

    expect(services.healthStore.workouts).toHaveLength(1);
  });

  it('counts failed writes and retries them on request', async () => {
    const { healthStore } = await renderWithFailedWrite();
    expect(screen.getByText('1 session not saved yet')).toBeOnTheScreen();

    await pressButton('Try now');

    expect(healthStore.workouts).toHaveLength(1);
    expect(screen.queryByText('1 session not saved yet')).toBeNull();
  });

  it('writes again if the session could not be marked as synced', async () => {
    const services = await renderSettings({ payloads: [buildPayload()] });
    services.keyValueStore.failWhen(
      ({ operation, keys }) => operation === 'setItem' && keys[0].startsWith(SUMMARY_KEY_PREFIX),
    );
    await pressSwitch('Health sync');
    services.keyValueStore.clearFailures();

    await relaunchApp(services);

    expect(services.healthStore.writeCount).toBe(2);
  });

  it.each([
    ['denied', 'Apple Health access was not allowed'],
    ['unavailable', 'Apple Health is not available'],
  ])('stays off with an explanation when the store is %s', async (permission, expectedTitle) => {
    await renderSettings({ services: { healthStore: createFakeHealthStore({ permission }) } });

    await pressSwitch('Health sync');

    expect(getSwitch('Health sync')).not.toBeChecked();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Apple Health access was removed'],
    ['unavailable', 'Apple Health is not available'],
  ])(
    'turns off with an explanation when the store later becomes %s',
    async (permission, expectedTitle) => {
      const services = await renderSettings({ profile: SYNCING_PROFILE });

      services.healthStore.permission = permission;
      await returnToForeground();

      expect(readStoredProfile(services).healthSyncEnabled).toBe(false);
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(/^Health sync was turned off/)).toBeOnTheScreen();
    },
  );

  it('stays on when the permission cannot be read', async () => {
    const { healthStore } = await renderSettings({ profile: SYNCING_PROFILE });
    jest.spyOn(healthStore, 'getWriteStatus').mockRejectedValue(new Error('Service is busy'));

    await returnToForeground();

    expect(getSwitch('Health sync')).toBeChecked();
  });
});
