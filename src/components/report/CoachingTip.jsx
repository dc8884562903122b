import { View } from 'react-native';
import { MIN_COACHED_FOREHAND_COUNT } from '../../domain/coaching';
import { formatCoachingSentence } from '../../helpers/report.helper';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

const CoachingTip = ({ pronation }) => {
  const styles = useStyles(createReportStyles);
  const sentence = formatCoachingSentence(pronation);

  if (!sentence) {
    return (
      <AppText variant="caption" color="textMuted">
        {`Hit ${MIN_COACHED_FOREHAND_COUNT} forehands in a session to get a tip.`}
      </AppText>
    );
  }

  return (
    <View accessible style={styles.coaching}>
      <View style={styles.coachingHeader}>
        <Icon name="lightbulb-on-outline" size={16} color="accent" />
        <AppText variant="label" color="accent">
          Next time
        </AppText>
      </View>
      <AppText>{sentence}</AppText>
    </View>
  );
};

export default CoachingTip;
