import { useWindowDimensions, View } from 'react-native';
import { WEEKDAY_NAMES } from '../../constants/labels.constants';
import { DAYS_PER_WEEK } from '../../domain/localDay';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useOptimisticSetting from '../../hooks/useOptimisticSetting';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import { MIN_TOUCH_TARGET } from '../../theme/themes';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const NARROW_COLUMN_COUNT = 4;
const LABEL_WIDTH = 36;

const WeekdayToggle = ({ reminder, width, disabled, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const [isEnabled, selectEnabled] = useOptimisticSetting(reminder.enabled, (enabled) =>
    onChange(reminder.weekday, { enabled }),
  );
  const name = WEEKDAY_NAMES[reminder.weekday - 1];
  const color = isEnabled ? 'onButton' : 'textMuted';
  return (
    <Touchable
      role="switch"
      aria-label={`${name} reminder`}
      aria-checked={isEnabled}
      disabled={disabled}
      style={[styles.weekdayCell, { width }]}
      onPress={() => selectEnabled(!isEnabled)}
    >
      <View style={[styles.weekday, isEnabled && styles.enabledWeekday]}>
        <AppText variant="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {name.slice(0, 3)}
        </AppText>
        <Icon name={isEnabled ? 'bell' : 'plus'} size={16} color={color} />
      </View>
    </Touchable>
  );
};

/** One row of seven, or two rows where seven touch targets or labels do not fit. */
const WeekdayToggles = ({ reminders, disabled, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const [width, handleLayout] = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const minCellWidth = Math.max(MIN_TOUCH_TARGET, LABEL_WIDTH * fontScale);
  const isNarrow = width > 0 && width < DAYS_PER_WEEK * minCellWidth;
  const columnCount = isNarrow ? NARROW_COLUMN_COUNT : DAYS_PER_WEEK;
  // Rounded down, since seven exact sevenths can add up to more than the row and wrap.
  const columnWidth = `${Math.floor(10000 / columnCount) / 100}%`;
  return (
    <View style={styles.weekdays} onLayout={handleLayout}>
      {reminders.map((reminder) => (
        <WeekdayToggle
          key={reminder.weekday}
          reminder={reminder}
          width={columnWidth}
          disabled={disabled}
          onChange={onChange}
        />
      ))}
    </View>
  );
};

export default WeekdayToggles;
