import { useCallback, useState } from 'react';
import useHealthSync from './useHealthSync';
import useServices from './useServices';
import useSessions from './useSessions';
import useToast from './useToast';

/**
 * Returns `requestDeletion(session)`, the props of the DeleteSessionDialog that confirms it, and
 * `confirmedSession`, which lets a screen keep showing a deleted session while it slides away.
 */
const useSessionDeletion = (onDeleted) => {
  const { logger } = useServices();
  const { deleteSession } = useSessions();
  const { storeName } = useHealthSync();
  const { showToast } = useToast();
  const [{ session, stage }, setRequest] = useState({ session: null, stage: 'cancelled' });

  const requestDeletion = useCallback(
    (requestedSession) => setRequest({ session: requestedSession, stage: 'pending' }),
    [],
  );

  const handleCancel = () => setRequest({ session, stage: 'cancelled' });

  const handleConfirm = async () => {
    // The dialog still takes presses while it fades out.
    if (stage !== 'pending') return;
    setRequest({ session, stage: 'confirmed' });
    try {
      await deleteSession(session.id);
    } catch (error) {
      logger.logError(`Deleting session ${session.id} failed`, error);
      showToast('The session could not be deleted. Please try again.');
      return;
    }
    showToast('Session deleted');
    onDeleted?.();
  };

  return {
    requestDeletion,
    confirmedSession: stage === 'confirmed' ? session : null,
    dialogProps: {
      session,
      storeName,
      isVisible: stage === 'pending',
      onConfirm: handleConfirm,
      onCancel: handleCancel,
    },
  };
};

export default useSessionDeletion;
