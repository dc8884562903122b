import { useState } from 'react';
import { CARD_IMAGE_SIZE_PX } from '../theme/cardThemes';
import useOpenSystemSettings from './useOpenSystemSettings';
import useServices from './useServices';
import useToast from './useToast';

const FAILURE_MESSAGES = {
  capture: 'The card’s image could not be created. Try again.',
  share: 'The card could not be shared. Try again.',
  save: 'The card could not be saved. Try again.',
};

/** Exports the view in `cardRef`. `pendingAction` is "share" or "save" while one runs, else null. */
const useCardExport = (cardRef) => {
  const { cardExporter, logger } = useServices();
  const { showToast } = useToast();
  const openSystemSettings = useOpenSystemSettings();
  const [pendingAction, setPendingAction] = useState(null);

  const reportFailure = (step, error) => {
    logger.logError(`The ${step} step of a card export failed`, error);
    showToast(FAILURE_MESSAGES[step]);
  };

  /** Returns the image's URI, or null after a reported failure. */
  const captureCard = async () => {
    try {
      return await cardExporter.captureView(cardRef.current, CARD_IMAGE_SIZE_PX);
    } catch (error) {
      reportFailure('capture', error);
      return null;
    }
  };

  const runAction = async (action, performSteps) => {
    setPendingAction(action);
    try {
      await performSteps();
    } catch (error) {
      reportFailure(action, error);
    } finally {
      setPendingAction(null);
    }
  };

  const shareCard = () =>
    runAction('share', async () => {
      const uri = await captureCard();
      if (uri !== null) await cardExporter.shareImage(uri);
    });

  const saveCard = () =>
    runAction('save', async () => {
      if ((await cardExporter.requestSavePermission()) !== 'granted') {
        showToast('Allow Featherturn to add photos to save this card.', {
          label: 'Settings',
          onPress: openSystemSettings,
        });
        return;
      }
      const uri = await captureCard();
      if (uri === null) return;
      await cardExporter.saveImage(uri);
      showToast('Saved to your photos.');
    });

  return { pendingAction, shareCard, saveCard };
};

export default useCardExport;
