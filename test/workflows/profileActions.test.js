import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { createProfileActions } from '../../src/workflows/profileActions';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';

const createFixture = (entries) => {
  const keyValueStore = createFakeKeyValueStore(entries);
  const setState = jest.fn();
  const actions = createProfileActions(
    { keyValueStore, logger: { logError: jest.fn() } },
    setState,
  );
  return { keyValueStore, setState, actions };
};

describe('createProfileActions', () => {
  it('keeps both of two concurrent updates', async () => {
    const { keyValueStore, actions } = createFixture();

    await Promise.all([
      actions.updateProfile({ birthYear: 1990 }),
      actions.updateProfile({ handedness: 'left' }),
    ]);

    expect(JSON.parse(keyValueStore.entries.get(PROFILE_KEY))).toEqual({
      ...DEFAULT_PROFILE,
      birthYear: 1990,
      handedness: 'left',
    });
  });

  it('reports an invalid stored profile as an error', async () => {
    const { setState, actions } = createFixture({ [PROFILE_KEY]: '{"handedness":' });

    await actions.reload();

    expect(setState).toHaveBeenCalledWith({ status: 'error', profile: DEFAULT_PROFILE });
  });

  it('does not overwrite a profile that it cannot read', async () => {
    const { keyValueStore, actions } = createFixture({ [PROFILE_KEY]: '{"handedness":' });

    await expect(actions.updateProfile({ birthYear: 1990 })).rejects.toThrow('valid JSON');

    expect(keyValueStore.entries.get(PROFILE_KEY)).toBe('{"handedness":');
  });

  it('refuses an invalid change', async () => {
    const { keyValueStore, actions } = createFixture();

    await expect(actions.updateProfile({ maxHrOverride: 999 })).rejects.toThrow(
      'profile.maxHrOverride must be at most 230, got 999',
    );

    expect(keyValueStore.entries.size).toBe(0);
  });
});
