import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import Touchable from '../../../src/components/common/Touchable';
import { watchStyles as styles, watchTheme } from '../styles/watch.styles';
import WatchNotice from './WatchNotice';

const { colors } = watchTheme;

const SWITCH_ON_STYLES = {
  track: { backgroundColor: colors.button, alignItems: 'flex-end' },
  thumb: { backgroundColor: colors.onButton },
};
const SWITCH_OFF_STYLES = {
  track: { backgroundColor: colors.background },
  thumb: { backgroundColor: colors.textMuted },
};

const Control = ({ label, icon, color, onPress }) => (
  <Touchable aria-label={label} style={styles.control} onPress={onPress}>
    <View style={[styles.controlTile, { backgroundColor: `${colors[color]}38` }]}>
      <Icon name={icon} size={40} color={color} />
    </View>
    <AppText variant="bodyStrong">{label}</AppText>
  </Touchable>
);

const ControlsPage = ({ view: { session, notice, pronationFeedback }, onEvent, onResume }) => {
  const switchStyles = pronationFeedback ? SWITCH_ON_STYLES : SWITCH_OFF_STYLES;
  return (
    <View style={styles.controlsPage}>
      <View style={styles.controlRow}>
        <Control
          label="End"
          icon="stop"
          color="destructive"
          onPress={() => onEvent('endPressed')}
        />
        {session.isPaused ? (
          <Control label="Resume" icon="play" color="accent" onPress={onResume} />
        ) : (
          <Control
            label="Pause"
            icon="pause"
            color="warning"
            onPress={() => onEvent('pausePressed')}
          />
        )}
      </View>
      <Touchable
        role="switch"
        aria-label="Feedback"
        aria-checked={pronationFeedback}
        style={styles.feedbackRow}
        onPress={() => onEvent('feedbackToggled')}
      >
        <AppText variant="bodyStrong">Feedback</AppText>
        <View style={[styles.switchTrack, switchStyles.track]}>
          <View style={[styles.switchThumb, switchStyles.thumb]} />
        </View>
      </Touchable>
      {notice && <WatchNotice notice={notice} />}
    </View>
  );
};

export default ControlsPage;
