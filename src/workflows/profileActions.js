import pLimit from 'p-limit';
import { DEFAULT_PROFILE } from '../domain/profile';
import { deleteProfile, loadProfile, saveProfileChanges } from '../storage/profileStorage';

/** Returns the operations on the profile. They run one at a time and report to `setState`. */
export const createProfileActions = ({ keyValueStore, logger }, setState) => {
  const limit = pLimit(1);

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

  const resetProfile = async () => {
    await deleteProfile(keyValueStore);
    setState({ status: 'ready', profile: DEFAULT_PROFILE });
  };

  return {
    reload: () => limit(reload),
    updateProfile: (changes) => limit(updateProfile, changes),
    resetProfile: () => limit(resetProfile),
  };
};
