import { DEFAULT_PROFILE, profileSchema } from '../domain/profile';
import { parseJson, parseValue } from '../domain/validation';
import { PROFILE_KEY } from './storageKeys';

/** Rejects if the stored profile cannot be read or is invalid. */
export const loadProfile = async (keyValueStore) => {
  const text = await keyValueStore.getItem(PROFILE_KEY);
  if (text === null) return DEFAULT_PROFILE;
  return parseValue(profileSchema, parseJson(text, 'profile'), 'profile');
};

/** Merges `changes` into the stored profile and returns the result. A failed read writes nothing. */
export const saveProfileChanges = async (keyValueStore, changes) => {
  const storedProfile = await loadProfile(keyValueStore);
  const profile = parseValue(profileSchema, { ...storedProfile, ...changes }, 'profile');
  await keyValueStore.setItem(PROFILE_KEY, JSON.stringify(profile));
  return profile;
};

export const deleteProfile = (keyValueStore) => keyValueStore.removeItem(PROFILE_KEY);
