import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

const TONE_COLORS = {
  info: { background: 'surfaceRaised', icon: 'accent' },
  warning: { background: 'warningSurface', icon: 'warning' },
  error: { background: 'destructiveSurface', icon: 'destructive' },
};

/** `action` is `{ label, onPress }`. */
const Banner = ({ tone = 'warning', icon, title, message, action, onDismiss }) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  const toneColors = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[toneColors.background] }]}>
      <Icon name={icon} color={toneColors.icon} />
      <View accessible role="alert" aria-live="polite" style={styles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message && (
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable style={styles.bannerAction} onPress={action.onPress}>
          <AppText variant="bodyStrong" color={toneColors.icon}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" size={20} color="textMuted" onPress={onDismiss} />
      )}
    </View>
  );
};

export default Banner;
