import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** An icon, a title and a caption, then `children`. With `onPress` the whole row is a control. */
const SettingRow = ({ icon, title, caption, color, onPress, children, ...touchableProps }) => {
  const styles = useStyles(createSettingsStyles);
  const content = (
    <>
      <View style={styles.rowIcon}>
        <Icon name={icon} size={22} color={color ?? 'accent'} />
      </View>
      <View style={styles.fill}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={caption}
      style={styles.row}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
};

export default SettingRow;
