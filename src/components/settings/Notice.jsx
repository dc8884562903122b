import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** A warning with its action below the text, for narrow places. `action` is `{ label, onPress }`. */
const Notice = ({ icon = 'alert-circle-outline', title, message, action }) => {
  const styles = useStyles(createSettingsStyles);
  return (
    <View style={styles.notice}>
      <View accessible role="alert" aria-live="polite" style={styles.noticeTitle}>
        <Icon name={icon} size={20} color="warning" />
        <AppText variant="bodyStrong" style={styles.fill}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} style={styles.noticeAction} onPress={action.onPress}>
          <AppText variant="bodyStrong" color="warning">
            {action.label}
          </AppText>
          <Icon name="chevron-right" size={20} color="warning" />
        </Touchable>
      )}
    </View>
  );
};

export default Notice;
