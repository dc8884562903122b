import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { noteSchema } from '../domain/payload';
import useServices from './useServices';
import useSessions from './useSessions';

/** Holds the text of a session's note, leaves the screen once it is saved, and guards Back. */
const useNoteDraft = (session) => {
  const navigation = useNavigation();
  const { logger } = useServices();
  const { updateNote } = useSessions();
  const [text, setText] = useState(session.note);
  const [saveStatus, setSaveStatus] = useState('idle');
  const [blockedAction, setBlockedAction] = useState(null);

  const note = text.trim();

  usePreventRemove(note !== session.note.trim() && saveStatus !== 'saved', ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Leaving from an effect lets the guard above lift first.
  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [saveStatus, navigation]);

  const saveNote = async () => {
    setSaveStatus('saving');
    try {
      await updateNote(session.id, note);
      setSaveStatus('saved');
    } catch (error) {
      logger.logError(`Saving the note of session ${session.id} failed`, error);
      setSaveStatus('failed');
    }
  };

  const discardDraft = () => {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return {
    text,
    setText,
    // The schema counts code points, not UTF-16 units.
    characterCount: [...note].length,
    isValid: noteSchema.safeParse(note).success,
    saveStatus,
    saveNote,
    isDiscardPending: blockedAction !== null,
    discardDraft,
    keepDraft: () => setBlockedAction(null),
  };
};

export default useNoteDraft;
