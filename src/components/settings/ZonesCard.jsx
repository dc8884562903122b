import { View } from 'react-native';
import { getBirthYearRange, MAX_HR_OVERRIDE_RANGE } from '../../domain/profile';
import { calculateMaxHeartRate } from '../../domain/zones';
import useStyles from '../../hooks/useStyles';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IntegerField from './IntegerField';
import ZoneRanges from './ZoneRanges';

const describeMaxHeartRate = ({ birthYear, maxHrOverride }, bpm) => {
  if (maxHrOverride !== null) return `Based on your own maximum of ${bpm} bpm.`;
  if (birthYear !== null) return `Based on a maximum of ${bpm} bpm: 220 minus your age.`;
  return `Based on a typical maximum of ${bpm} bpm. Add your birth year for a closer fit.`;
};

const ZonesCard = ({ profile, currentYear, onChange }) => {
  const styles = useStyles(createSettingsStyles);
  const maxHeartRateBpm = calculateMaxHeartRate(profile, currentYear);
  return (
    <Card title="Heart-rate zones">
      <View style={styles.fields}>
        <IntegerField
          label="Birth year"
          placeholder="YYYY"
          value={profile.birthYear}
          range={getBirthYearRange(currentYear)}
          onChange={(birthYear) => onChange({ birthYear })}
        />
        <IntegerField
          label="Max heart rate"
          placeholder="Optional"
          value={profile.maxHrOverride}
          range={MAX_HR_OVERRIDE_RANGE}
          onChange={(maxHrOverride) => onChange({ maxHrOverride })}
        />
      </View>
      <AppText variant="caption" color="textMuted">
        {describeMaxHeartRate(profile, maxHeartRateBpm)}
      </AppText>
      <ZoneRanges maxHeartRateBpm={maxHeartRateBpm} />
    </Card>
  );
};

export default ZonesCard;
