import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import Touchable from '../../../src/components/common/Touchable';
import { formatCount } from '../../../src/helpers/format.helper';
import { watchStyles as styles } from '../styles/watch.styles';
import WatchNotice from './WatchNotice';

const describeHistory = ({ lastSwingCount, queuedSessionCount }) => {
  if (lastSwingCount === null) return 'No sessions yet';
  const queuedText = queuedSessionCount > 0 ? ` · ${queuedSessionCount} queued` : '';
  return `Last: ${formatCount(lastSwingCount, 'swing')}${queuedText}`;
};

const StartScreen = ({ view, onEvent }) => {
  const { notice, handedness, isWristMismatch, isStarting, pronationFeedback } = view;
  return (
    <View style={styles.startScreen}>
      <AppText variant="label" color="accent">
        Featherturn
      </AppText>
      <View style={styles.startButtonArea}>
        <Touchable
          aria-label="Start"
          disabled={isStarting}
          style={styles.startButton}
          onPress={() => onEvent('startPressed')}
        >
          <AppText variant="title" color="onButton">
            Start
          </AppText>
        </Touchable>
      </View>
      {notice ? (
        <WatchNotice notice={notice} />
      ) : (
        <AppText variant="footnote" color={isWristMismatch ? 'warning' : 'text'}>
          {`${isWristMismatch ? 'Move to' : 'Wear on'} your racket arm (${handedness})`}
        </AppText>
      )}
      <Touchable
        role="switch"
        aria-label="Feedback"
        aria-checked={pronationFeedback}
        style={styles.feedbackButton}
        onPress={() => onEvent('feedbackToggled')}
      >
        <Icon
          name={pronationFeedback ? 'vibrate' : 'vibrate-off'}
          size={18}
          color={pronationFeedback ? 'accent' : 'textMuted'}
        />
        <AppText variant="captionStrong">{`Feedback ${pronationFeedback ? 'on' : 'off'}`}</AppText>
      </Touchable>
      <AppText variant="caption" color="textMuted">
        {describeHistory(view)}
      </AppText>
    </View>
  );
};

export default StartScreen;
