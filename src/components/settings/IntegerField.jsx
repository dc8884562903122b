import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { parseOptionalInteger } from '../../domain/profile';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import AppTextInput from '../common/AppTextInput';
import FieldError from '../common/FieldError';

// Scaled with the system's text size, so that two fields stack before a label wraps.
const MIN_FIELD_WIDTH = 112;

/**
 * An optional whole number within `range`, saved as soon as it is valid. `onChange` resolves to
 * whether it was saved. Text that is invalid or unsaved stays in the field.
 */
const IntegerField = ({ label, placeholder, value, range, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const { fontScale } = useWindowDimensions();
  const [draftText, setDraftText] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  const text = draftText ?? String(value ?? '');
  const maxLength = String(range.max).length;
  const parsed = parseOptionalInteger(text, range);
  const hasError =
    draftText !== null && !parsed.isValid && (!isFocused || text.length >= maxLength);

  const handleChangeText = (nextText) => {
    setDraftText(nextText);
    const next = parseOptionalInteger(nextText, range);
    if (next.isValid) onChange(next.value);
  };

  const handleBlur = async () => {
    setIsFocused(false);
    if (!parsed.isValid) return;
    if (parsed.value === value || (await onChange(parsed.value))) setDraftText(null);
  };

  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <AppText aria-hidden variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppTextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        maxLength={maxLength}
        placeholder={placeholder}
        value={text}
        error={hasError}
        style={styles.input}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
      />
      {hasError && <FieldError message={`Enter ${range.min} to ${range.max}.`} />}
    </View>
  );
};

export default IntegerField;
