import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Takes the position of a chart that has no data. */
const CardPlaceholder = ({ icon, title, message }) => {
  const styles = useStyles(createReportStyles);
  return (
    <View accessible style={styles.placeholder}>
      <Icon name={icon} size={28} color="textMuted" />
      <AppText variant="bodyStrong" style={styles.placeholderText}>
        {title}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.placeholderText}>
        {message}
      </AppText>
    </View>
  );
};

export default CardPlaceholder;
