import { View } from 'react-native';
import { listPrivacyPoints } from '../../helpers/settingsMessages.helper';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import CaptionedText from '../common/CaptionedText';
import Icon from '../common/Icon';

const PrivacyPoints = ({ storeName }) => {
  const styles = useStyles(createSettingsStyles);
  return (
    <View style={styles.privacyPoints}>
      {listPrivacyPoints(storeName).map(({ icon, title, message }) => (
        <View key={title} accessible style={styles.privacyPoint}>
          <Icon name={icon} size={22} color="accent" />
          <CaptionedText title={title} caption={message} />
        </View>
      ))}
    </View>
  );
};

export default PrivacyPoints;
