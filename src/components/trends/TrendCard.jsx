import { View } from 'react-native';
import { describeChange, describeWeek, formatTrendValue } from '../../helpers/trends.helper';
import useStyles from '../../hooks/useStyles';
import { createTrendsStyles } from '../../styles/trends.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Quantity from '../common/Quantity';
import TrendChart from './TrendChart';

const TrendCard = ({ metric, weeks, selectedIndex, onSelectWeek }) => {
  const styles = useStyles(createTrendsStyles);

  const value = weeks[selectedIndex][metric.field];
  const hasValues = weeks.some((week) => week[metric.field] !== null);

  if (!hasValues) {
    return (
      <Card title={metric.title}>
        <AppText color="textMuted">
          {metric.missingText} in the last {weeks.length} weeks.
        </AppText>
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {metric.title}
          </AppText>
          <View accessible aria-label={describeWeek(metric, weeks, selectedIndex)}>
            <Quantity
              value={formatTrendValue(metric, value)}
              unit={metric.unit}
              color={value === null ? 'textMuted' : metric.color}
            />
          </View>
        </View>
        <AppText variant="caption" color="textMuted">
          {describeChange(metric, weeks, selectedIndex)}
        </AppText>
      </View>
      <TrendChart
        metric={metric}
        weeks={weeks}
        selectedIndex={selectedIndex}
        onSelectWeek={onSelectWeek}
      />
    </Card>
  );
};

export default TrendCard;
