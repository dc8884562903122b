import { act, fireEvent } from '@testing-library/react-native';
import { createStoredEntries } from '../../dev/sampleData/storedEntries';
import { getDetailKey } from '../../src/storage/storageKeys';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { advanceTime, renderApp, returnToForeground, sendPayloads } from '../support/renderApp';
import { getSwitch, readStoredProfile, renderSettings } from '../support/settings';

const SYNCING_PROFILE = { healthSyncEnabled: true };

const addLatency = (healthStore, methodName, latencyMs) => {
  const callMethod = healthStore[methodName];
  healthStore[methodName] = async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    return callMethod(...parameters);
  };
};

describe('health sync with a slow or damaged store', () => {
  it('stays off when it is turned on and off before the permission request resolves', async () => {
    const services = await renderSettings({ payloads: [buildPayload()] });
    addLatency(services.healthStore, 'requestWrite', 500);

    await act(async () => fireEvent.press(getSwitch('Health sync')));
    await act(async () => fireEvent.press(getSwitch('Health sync')));
    await advanceTime();

    expect(readStoredProfile(services).healthSyncEnabled).toBe(false);
    expect(services.healthStore.writeCount).toBe(0);
  });

  it('writes a workout without heart rate for a session whose detail record is damaged', async () => {
    const payload = buildPayload();
    const keyValueStore = createFakeKeyValueStore({
      ...createStoredEntries([payload]),
      [getDetailKey(payload.session.id)]: '{',
    });

    const { healthStore } = await renderApp({
      profile: SYNCING_PROFILE,
      services: { keyValueStore },
    });

    expect(healthStore.workouts).toMatchObject([{ sessionId: payload.session.id, hrSamples: [] }]);
  });

  it('does not repeat a failed write when another session arrives', async () => {
    const services = await renderApp({ profile: SYNCING_PROFILE });
    services.healthStore.isFailing = true;

    await sendPayloads(services, [buildPayload()]);
    await sendPayloads(services, [buildPayload()]);

    expect(services.healthStore.writeCount).toBe(2);
  });

  it('writes a session once when the app returns to the foreground during its write', async () => {
    const services = await renderApp({ profile: SYNCING_PROFILE });
    addLatency(services.healthStore, 'writeWorkout', 5000);
    await sendPayloads(services, [buildPayload()]);

    await returnToForeground();
    await advanceTime(20000);

    expect(services.healthStore.writeCount).toBe(1);
  });

  it('does not start again after each workout of a backlog', async () => {
    const payloads = Array.from({ length: 20 }, () => buildPayload());
    const keyValueStore = createFakeKeyValueStore(createStoredEntries(payloads));
    const healthStore = createFakeHealthStore();
    addLatency(healthStore, 'writeWorkout', 1000);
    const getWriteStatus = jest.spyOn(healthStore, 'getWriteStatus');

    await renderApp({ profile: SYNCING_PROFILE, services: { keyValueStore, healthStore } });
    for (let index = 0; index <= payloads.length; index += 1) await advanceTime(1000);

    expect(healthStore.writeCount).toBe(20);
    // Before the summaries load, for the backlog, and once it is marked as synced.
    expect(getWriteStatus.mock.calls.length).toBeLessThanOrEqual(3);
  });
});
