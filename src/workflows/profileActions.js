import { DEFAULT_PROFILE } from '../domain/profile';
import {
  deleteProfile,
  loadProfile,
  saveProfileChanges,
  saveRestoredProfile,
} from '../storage/profileStorage';
import { serializeOperations } from './serializeOperations';

/** Returns the operations on the profile. They run one at a time and report to `setState`. */
export const createProfileActions = ({ keyValueStore, logger }, setState) => {
  const reload = async () => {
    try {
      setState({ status: 'ready', profile: await loadProfile(keyValueStore) });
    } catch (error) {
      logger.logError('Loading the profile failed', error);
      setState({ status: 'error', profile: DEFAULT_PROFILE });
    }
  };

  const updateProfile = async (changes) => {
    setState({ status: 'ready', profile: await saveProfileChanges(keyValueStore, changes) });
  };

  const restoreProfile = async (fields) => {
    setState({ status: 'ready', profile: await saveRestoredProfile(keyValueStore, fields) });
  };

  const resetProfile = async () => {
    await deleteProfile(keyValueStore);
    setState({ status: 'ready', profile: DEFAULT_PROFILE });
  };

  return serializeOperations({ reload, updateProfile, restoreProfile, resetProfile });
};
