import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { findColumnIndex } from '../../charts/trendGeometry';
import { describeChart, describeWeek } from '../../helpers/trends.helper';
import useChartTouch from '../../hooks/useChartTouch';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import useStyles from '../../hooks/useStyles';
import { createTrendsStyles } from '../../styles/trends.styles';
import AppText from '../common/AppText';
import TrendPlot from './TrendPlot';
import WeekAxis from './WeekAxis';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap, a sideways drag or a screen reader's adjustment selects a week. */
const TrendChart = ({ metric, weeks, selectedIndex, onSelectWeek }) => {
  const styles = useStyles(createTrendsStyles);
  const [width, handleLayout] = useLayoutWidth();

  const columnWidth = width / weeks.length;
  const hasEarlierValues = weeks.slice(0, -1).some((week) => week[metric.field] !== null);

  const { touchPoint, gesture } = useChartTouch();
  const selectWeekAt = useEffectEvent((x) => onSelectWeek(findColumnIndex(x, width, weeks.length)));
  useEffect(() => {
    if (touchPoint) selectWeekAt(touchPoint.x);
  }, [touchPoint]);

  const handleAccessibilityAction = ({ nativeEvent }) => {
    const index = selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (index >= 0 && index < weeks.length) onSelectWeek(index);
  };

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
          {!hasEarlierValues && (
            <View style={[styles.firstWeekHint, { right: columnWidth }]}>
              <AppText variant="caption" color="textMuted" style={styles.centeredText}>
                Fills in week by week
              </AppText>
            </View>
          )}
        </View>
        <WeekAxis weeks={weeks} selectedIndex={selectedIndex} />
      </View>
    </GestureDetector>
  );
};

export default TrendChart;
