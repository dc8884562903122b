import { ZONES } from '../../constants/labels.constants';
import { formatClockDuration, formatDuration, formatZoneRange } from '../../helpers/format.helper';
import AppText from '../common/AppText';
import MeterList from './MeterList';

const ZoneBars = ({ zones, maxHeartRateBpm }) => {
  const maxSeconds = Math.max(1, ...zones.map((zone) => zone.seconds));
  const meters = zones.map((zone, index) => {
    const { label, color } = ZONES[index];
    const rangeText = formatZoneRange(zone);
    return {
      label,
      color,
      detail: rangeText,
      fraction: zone.seconds / maxSeconds,
      valueText: formatClockDuration(zone.seconds),
      spokenText: `${label} zone, ${rangeText} bpm: ${formatDuration(zone.seconds)}`,
    };
  });

  return (
    <>
      <MeterList meters={meters.reverse()} />
      <AppText variant="caption" color="textMuted">
        {`Zones use a maximum of ${maxHeartRateBpm} bpm. You can change it in Settings.`}
      </AppText>
    </>
  );
};

export default ZoneBars;
