import { useState } from 'react';
import { View } from 'react-native';
import { PRONATION_THRESHOLD_RAD_S } from '../../domain/pronation';
import useStyles from '../../hooks/useStyles';
import { createReportStyles } from '../../styles/report.styles';
import AppDialog from '../common/AppDialog';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const TOPICS = [
  {
    title: 'The turn',
    text: 'Your forearm rolls inwards just before the hit, turning the racket from edge-on to square. It powers clears and smashes.',
  },
  {
    title: `The ${PRONATION_THRESHOLD_RAD_S} rad/s line`,
    text: 'Rad/s is how fast it rolls. The line is about a quarter turn in a sixth of a second.',
  },
  {
    title: 'The two rates',
    text: 'The ring counts every swing. Backhands roll the other way and never score, so judge your technique by the forehand rate.',
  },
];

const PronationHelp = () => {
  const styles = useStyles(createReportStyles);
  const [isVisible, setIsVisible] = useState(false);
  const handleClose = () => setIsVisible(false);

  return (
    <View style={styles.headerAction}>
      <IconButton
        icon="information-outline"
        label="About pronation"
        size={22}
        color="textMuted"
        onPress={() => setIsVisible(true)}
      />
      <AppDialog
        isVisible={isVisible}
        title="About pronation"
        actions={[{ label: 'Got it', onPress: handleClose }]}
        onDismiss={handleClose}
      >
        {TOPICS.map(({ title, text }) => (
          <View key={title} accessible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted">{text}</AppText>
          </View>
        ))}
      </AppDialog>
    </View>
  );
};

export default PronationHelp;
