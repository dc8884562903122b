import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import CaptionedText from './CaptionedText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

const TONE_COLORS = {
  info: { background: 'surfaceRaised', content: 'accent' },
  warning: { background: 'warningSurface', content: 'warning' },
  error: { background: 'destructiveSurface', content: 'destructive' },
};

/** `action` is `{ label, onPress }`. It sits below the text, which keeps the full width. */
const Banner = ({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  onDismiss,
}) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.bannerRow}>
        <View accessible role="alert" aria-live="polite" style={styles.bannerMessage}>
          <Icon name={icon} size={22} color={content} />
          <CaptionedText title={title} caption={message} />
        </View>
        {onDismiss && (
          <View style={styles.bannerDismissal}>
            <IconButton
              icon="close"
              label="Dismiss"
              size={20}
              color="textMuted"
              onPress={onDismiss}
            />
          </View>
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} style={styles.bannerAction} onPress={action.onPress}>
          <AppText variant="bodyStrong" color={content}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

export default Banner;
