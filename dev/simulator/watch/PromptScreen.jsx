import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import { formatCount } from '../../../src/helpers/format.helper';
import { MIN_SESSION_MS } from '../../../watch/core/core.constants';
import { watchStyles as styles } from '../styles/watch.styles';
import WatchButton from './WatchButton';

const getPromptText = ({ prompt, session }) =>
  prompt === 'confirmDiscard'
    ? {
        title: 'Discard session?',
        message: `It has no swings and is under ${MIN_SESSION_MS / 1000} seconds long.`,
        confirmLabel: 'Discard',
      }
    : {
        title: 'End session?',
        message: `${formatCount(session.swingCount, 'swing')} in ${session.activeTimeText}`,
        confirmLabel: 'End session',
      };

const PromptScreen = ({ view, onEvent }) => {
  const { title, message, confirmLabel } = getPromptText(view);
  return (
    <View style={styles.centeredScreen}>
      <AppText variant="subtitle">{title}</AppText>
      <AppText variant="caption" color="textMuted" style={styles.promptMessage}>
        {message}
      </AppText>
      <WatchButton
        label={confirmLabel}
        background="destructive"
        onPress={() => onEvent('endConfirmed')}
      />
      <WatchButton
        label="Keep playing"
        background="surfaceRaised"
        color="text"
        onPress={() => onEvent('endCancelled')}
      />
    </View>
  );
};

export default PromptScreen;
