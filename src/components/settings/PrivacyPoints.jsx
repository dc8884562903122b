import { View } from 'react-native';
import { listPrivacyPoints } from '../../helpers/settingsMessages.helper';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const PrivacyPoints = ({ storeName }) => {
  const styles = useStyles(createSettingsStyles);
  return (
    <View style={styles.privacyPoints}>
      {listPrivacyPoints(storeName).map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.privacyPoint}>
          <Icon name={icon} size={22} color="accent" />
          <View style={styles.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

export default PrivacyPoints;
