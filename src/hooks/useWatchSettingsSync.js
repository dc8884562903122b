import { useEffect, useEffectEvent } from 'react';
import useServices from './useServices';
import useWatchStatus from './useWatchStatus';

/**
 * Sends the handedness to a paired watch, and stores the feedback setting that the watch reports.
 * Does neither until the profile is read, since the defaults may not be the user's.
 */
const useWatchSettingsSync = ({ status, profile, updateProfile }) => {
  const { watchLink, logger } = useServices();
  const { pairingStatus } = useWatchStatus();
  const isProfileReady = status === 'ready';
  const { handedness, pronationFeedback } = profile;

  useEffect(() => {
    if (!isProfileReady || pairingStatus !== 'paired') return;
    watchLink
      .sendSettings({ handedness })
      .catch((error) => logger.logError('Sending the handedness to the watch failed', error));
  }, [isProfileReady, pairingStatus, handedness, watchLink, logger]);

  const storeFeedbackSetting = useEffectEvent((isFeedbackOn) =>
    updateProfile({ pronationFeedback: isFeedbackOn }).catch((error) =>
      logger.logError('Storing pronationFeedback failed', error),
    ),
  );

  useEffect(() => {
    if (!isProfileReady) return undefined;
    // The link replays its latest report to each new listener, so a reset profile receives it too.
    return watchLink.onSettings((report) => {
      if (report.pronationFeedback !== pronationFeedback) {
        storeFeedbackSetting(report.pronationFeedback);
      }
    });
  }, [isProfileReady, pronationFeedback, watchLink]);
};

export default useWatchSettingsSync;
