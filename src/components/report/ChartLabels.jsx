import { formatClockDuration, formatDuration } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import { createSessionChartStyles } from '../../styles/sessionChart.styles';
import { typography } from '../../theme/typography';
import AppText from '../common/AppText';

const LABEL_HEIGHT = typography.footnote.lineHeight;
const LABEL_PROPS = { variant: 'footnote', color: 'textMuted', allowFontScaling: false };
const THRESHOLD_LABEL_PROPS = { variant: 'footnoteStrong', color: 'accent' };

/** A label centred nearer than this to the right edge would leave the card. */
const MIN_LABEL_INSET = 8;

const formatTimeTick = (t) => {
  if (t === 0) return 'Start';
  return t > 60 && t % 60 > 0 ? formatClockDuration(t) : formatDuration(t);
};

/** Labels that would overlap the previous one are left out. */
const selectPauseLabelXs = (pauseBands, labelWidth) =>
  pauseBands
    .map(({ startX, endX }) => (startX + endX) / 2)
    .reduce((xs, x) => (x - xs.at(-1) < labelWidth ? xs : [...xs, x]), []);

/** `plot` is the plot area's `{ left, top, width, height }` within the chart. */
const ChartLabels = ({ geometry: { valueTicks, timeTicks, pauseBands }, plot }) => {
  const styles = useStyles(createSessionChartStyles);
  const buildCenteredStyle = (x, style) => [style, { left: plot.left + x - style.width / 2 }];
  return (
    <>
      {valueTicks.map(({ value, y, isThreshold }) => (
        <AppText
          key={value}
          {...LABEL_PROPS}
          {...(isThreshold && THRESHOLD_LABEL_PROPS)}
          style={[styles.valueLabel, { top: plot.top + y - LABEL_HEIGHT / 2 }]}
        >
          {value}
        </AppText>
      ))}
      {timeTicks.map(({ t, x }) => (
        <AppText
          key={`time-${t}`}
          {...LABEL_PROPS}
          style={buildCenteredStyle(Math.min(x, plot.width - MIN_LABEL_INSET), styles.timeLabel)}
        >
          {formatTimeTick(t)}
        </AppText>
      ))}
      {selectPauseLabelXs(pauseBands, styles.pauseLabel.width).map((x) => (
        <AppText
          key={`pause-${x}`}
          {...LABEL_PROPS}
          style={buildCenteredStyle(x, styles.pauseLabel)}
        >
          Pause
        </AppText>
      ))}
    </>
  );
};

export default ChartLabels;
