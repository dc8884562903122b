import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';

/** A title over a muted caption, filling the rest of a row. `color` applies to the title. */
const CaptionedText = ({ title, caption, variant = 'bodyStrong', color }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <View style={styles.fill}>
      <AppText variant={variant} color={color}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
    </View>
  );
};

export default CaptionedText;
