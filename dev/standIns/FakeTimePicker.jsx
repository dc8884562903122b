import { useState } from 'react';
import { TextInput } from 'react-native-paper';
import AppDialog from '../../src/components/common/AppDialog';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the native time picker, which a browser lacks, with a text field. */
const FakeTimePicker = ({ title, time, onConfirm, onCancel }) => {
  const [text, setText] = useState(time);
  const isValid = TIME_PATTERN.test(text);
  return (
    <AppDialog
      isVisible
      title={title}
      actions={[
        { label: 'Cancel', variant: 'secondary', onPress: onCancel },
        { label: 'Set time', disabled: !isValid, onPress: () => onConfirm(text) },
      ]}
      onDismiss={onCancel}
    >
      <TextInput
        mode="outlined"
        label="Time (HH:mm)"
        aria-label="Time"
        defaultValue={time}
        error={!isValid}
        onChangeText={setText}
      />
    </AppDialog>
  );
};

export default FakeTimePicker;
