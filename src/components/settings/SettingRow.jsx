import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import CaptionedText from '../common/CaptionedText';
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
      <CaptionedText title={title} caption={caption} color={color} />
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
