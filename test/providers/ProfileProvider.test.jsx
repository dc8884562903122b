import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { renderApp, returnToForeground } from '../support/renderApp';

describe('ProfileProvider', () => {
  it('reads the profile again on return to the foreground after a failed read', async () => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.failWhen(
      ({ operation, keys }) => operation === 'getItem' && keys[0] === PROFILE_KEY,
    );
    const { healthStore } = await renderApp({
      profile: { healthSyncEnabled: true },
      payloads: [buildPayload()],
      services: { keyValueStore },
    });
    keyValueStore.clearFailures();

    await returnToForeground();

    expect(healthStore.workouts).toHaveLength(1);
  });
});
