import { DEFAULT_PROFILE, profileSchema } from '../domain/profile';
import { parseJson, parseOrNull, parseValue } from '../domain/validation';
import { PROFILE_KEY } from './storageKeys';

const parseProfile = (text) =>
  text === null
    ? DEFAULT_PROFILE
    : parseValue(profileSchema, parseJson(text, 'profile'), 'profile');

const writeProfile = async (keyValueStore, fields) => {
  const profile = parseValue(profileSchema, fields, 'profile');
  await keyValueStore.setItem(PROFILE_KEY, JSON.stringify(profile));
  return profile;
};

/** Rejects if the stored profile cannot be read or is invalid. */
export const loadProfile = async (keyValueStore) =>
  parseProfile(await keyValueStore.getItem(PROFILE_KEY));

/** Merges `changes` into the stored profile and returns the result. A failed read writes nothing. */
export const saveProfileChanges = async (keyValueStore, changes) =>
  writeProfile(keyValueStore, { ...(await loadProfile(keyValueStore)), ...changes });

/** Unlike `saveProfileChanges`, replaces a stored profile whose text is damaged. */
export const saveRestoredProfile = async (keyValueStore, restoredFields) => {
  const storedProfile = parseOrNull(parseProfile, await keyValueStore.getItem(PROFILE_KEY));
  const profile = storedProfile ?? { ...DEFAULT_PROFILE, hasCompletedFirstRun: true };
  return writeProfile(keyValueStore, { ...profile, ...restoredFields });
};

export const deleteProfile = (keyValueStore) => keyValueStore.removeItem(PROFILE_KEY);
