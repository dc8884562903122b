import { View } from 'react-native';
import AppText from '../../../src/components/common/AppText';
import Icon from '../../../src/components/common/Icon';
import { watchStyles as styles, watchTheme } from '../styles/watch.styles';

const { colors } = watchTheme;

const VERDICT_APPEARANCES = {
  correct: { icon: 'check-circle', color: 'accent' },
  nearThreshold: { icon: 'circle-slice-6', color: 'warning' },
  belowThreshold: { icon: 'rotate-left', color: 'text' },
};

const DOT_STYLES = {
  correct: { borderColor: colors.accent, backgroundColor: colors.accent },
  nearThreshold: { borderColor: colors.warning },
  belowThreshold: { borderColor: colors.textMuted, opacity: 0.6 },
};

const getStatus = ({ isPaused, lastSwing }) => {
  if (isPaused) return { icon: 'pause-circle', color: 'warning', label: 'Paused' };
  if (!lastSwing) return { icon: 'badminton', color: 'textMuted', label: 'Ready to swing' };
  return { ...VERDICT_APPEARANCES[lastSwing.verdict], label: lastSwing.verdictLabel };
};

const VerdictStatus = ({ session }) => {
  const { icon, color, label } = getStatus(session);
  const { recentVerdicts } = session;
  const correctCount = recentVerdicts.filter((verdict) => verdict === 'correct').length;
  return (
    <>
      <View style={styles.inline}>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="heading" color={color}>
          {label}
        </AppText>
      </View>
      {recentVerdicts.length > 0 && (
        <View
          role="img"
          aria-label={`${correctCount} of the last ${recentVerdicts.length} correct`}
          style={styles.inline}
        >
          {recentVerdicts.map((verdict, index) => (
            <View key={index} style={[styles.verdictDot, DOT_STYLES[verdict]]} />
          ))}
        </View>
      )}
    </>
  );
};

export default VerdictStatus;
