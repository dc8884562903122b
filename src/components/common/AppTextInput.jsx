import { TextInput } from 'react-native-paper';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import { MAX_FONT_SCALE } from '../../theme/typography';

const AppTextInput = (inputProps) => {
  const styles = useStyles(createCommonStyles);
  return (
    <TextInput
      mode="outlined"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      outlineStyle={styles.inputOutline}
      {...inputProps}
    />
  );
};

export default AppTextInput;
