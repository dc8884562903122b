import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { findColumnIndex } from '../../charts/trendGeometry';
import { describeChart, describeWeek } from '../../helpers/trends.helper';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useStyles from '../../hooks/useStyles';
import { createTrendsStyles } from '../../styles/trends.styles';
import TrendPlot from './TrendPlot';
import WeekAxis from './WeekAxis';

const DRAG_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap, a sideways drag or a screen reader's adjustment selects a week. */
const TrendChart = ({ metric, weeks, selectedIndex, onSelectWeek }) => {
  const styles = useStyles(createTrendsStyles);
  const [width, handleLayout] = useLayoutWidth();

  const columnWidth = width / weeks.length;

  const handleTouch = (event) => onSelectWeek(findColumnIndex(event.x, width, weeks.length));

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index < weeks.length) onSelectWeek(index);
  };

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={describeChart(metric, weeks)}
        aria-valuetext={describeWeek(metric, weeks, selectedIndex)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        collapsable={false}
        style={styles.chart}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
      >
        <View
          style={[styles.selectedColumn, { left: selectedIndex * columnWidth, width: columnWidth }]}
        />
        <View style={styles.plot}>
          {width > 0 && (
            <TrendPlot metric={metric} weeks={weeks} selectedIndex={selectedIndex} width={width} />
          )}
        </View>
        <WeekAxis weeks={weeks} selectedIndex={selectedIndex} />
      </View>
    </GestureDetector>
  );
};

export default TrendChart;
