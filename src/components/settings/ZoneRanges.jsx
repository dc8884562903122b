import { View } from 'react-native';
import { ZONES } from '../../constants/labels.constants';
import { calculateZoneRanges } from '../../domain/zones';
import { formatZoneRange } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createSettingsStyles } from '../../styles/settings.styles';
import AppText from '../common/AppText';
import Quantity from '../common/Quantity';

/** Lists the zones from the highest down, as the report does. */
const ZoneRanges = ({ maxHeartRateBpm }) => {
  const styles = useStyles(createSettingsStyles);
  const { colors } = useTheme();
  const zones = calculateZoneRanges(maxHeartRateBpm).map((range, index) => ({
    ...ZONES[index],
    rangeText: formatZoneRange(range),
    markerWidth: `${((index + 1) * 100) / ZONES.length}%`,
  }));
  return (
    <View style={styles.zones}>
      {zones.reverse().map(({ label, color, rangeText, markerWidth }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${rangeText} bpm`}
          style={styles.zoneRow}
        >
          <View style={styles.zoneMarkerColumn}>
            <View
              style={[styles.zoneMarker, { width: markerWidth, backgroundColor: colors[color] }]}
            />
          </View>
          <View style={styles.zoneText}>
            <AppText variant="captionStrong">{label}</AppText>
            <Quantity value={rangeText} unit="bpm" variant="numeralTiny" unitVariant="footnote" />
          </View>
        </View>
      ))}
    </View>
  );
};

export default ZoneRanges;
