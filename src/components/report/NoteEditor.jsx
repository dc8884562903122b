import { KeyboardAvoidingView, View } from 'react-native';
import { MAX_NOTE_LENGTH } from '../../domain/payload';
import { formatCount } from '../../helpers/format.helper';
import useNoteDraft from '../../hooks/useNoteDraft';
import useStyles from '../../hooks/useStyles';
import { createNoteStyles } from '../../styles/note.styles';
import AppText from '../common/AppText';
import AppTextInput from '../common/AppTextInput';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import FieldError from '../common/FieldError';
import StackScreen from '../common/StackScreen';

const describeError = ({ isValid, characterCount, saveStatus }) => {
  if (!isValid) return `${formatCount(characterCount - MAX_NOTE_LENGTH, 'character')} too many`;
  return saveStatus === 'failed' ? 'The note could not be saved. Please try again.' : null;
};

const NoteEditor = ({ session, onBack }) => {
  const styles = useStyles(createNoteStyles);
  const draft = useNoteDraft(session);
  const errorText = describeError(draft);

  const saveButton = (
    <Button
      label="Save"
      disabled={!draft.isValid || draft.saveStatus === 'saving'}
      style={styles.saveButton}
      onPress={draft.saveNote}
    />
  );

  // The view measures the keyboard's overlap from its parent's origin, so it wraps the whole screen.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
      <StackScreen title="Note" actions={saveButton} onBack={onBack}>
        <View style={styles.status}>
          {errorText ? (
            <FieldError message={errorText} style={styles.statusMessage} />
          ) : (
            <AppText variant="caption" color="textMuted" style={styles.statusMessage}>
              How did it go?
            </AppText>
          )}
          <AppText variant="caption" color={draft.isValid ? 'textMuted' : 'destructive'}>
            {`${draft.characterCount}/${MAX_NOTE_LENGTH}`}
          </AppText>
        </View>
        <AppTextInput
          autoFocus
          multiline
          aria-label="Note"
          placeholder="Drills, partners, what to try next time"
          value={draft.text}
          error={!draft.isValid}
          contentStyle={styles.input}
          onChangeText={draft.setText}
        />

        <ConfirmDialog
          isVisible={draft.isDiscardPending}
          title="Discard changes?"
          message="This note has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onCancel={draft.keepDraft}
          onConfirm={draft.discardDraft}
        />
      </StackScreen>
    </KeyboardAvoidingView>
  );
};

export default NoteEditor;
