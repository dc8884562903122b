import { Line, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

const BAND_PADDING = 2;
const BAND_BASE_HEIGHT = 4;

const BestRunBand = ({ startX, endX, height }) => {
  const { colors } = useTheme();
  const bandProps = {
    x: startX - BAND_PADDING,
    width: endX - startX + 2 * BAND_PADDING,
    fill: colors.warning,
  };
  return (
    <>
      <Rect {...bandProps} height={height} fillOpacity={0.14} />
      <Rect {...bandProps} y={height - BAND_BASE_HEIGHT} height={BAND_BASE_HEIGHT} />
    </>
  );
};

/** SVG content. Correct turns are filled and slow ones hollow, so colour is not the only cue. */
const PronationPlot = ({ geometry, plot, bestRun }) => {
  const { colors } = useTheme();
  const { scaleX, thresholdY, correctPath, slowPath, trendPath } = geometry;
  return (
    <>
      <Rect width={plot.width} height={thresholdY} fill={colors.accent} fillOpacity={0.06} />
      {bestRun && (
        <BestRunBand
          startX={scaleX(bestRun.startT)}
          endX={scaleX(bestRun.endT)}
          height={plot.height}
        />
      )}
      <Line
        x2={plot.width}
        y1={thresholdY}
        y2={thresholdY}
        stroke={colors.accent}
        strokeWidth={1.25}
        strokeDasharray="4 4"
      />
      <Path d={slowPath} fill="none" stroke={colors.textMuted} strokeOpacity={0.8} />
      <Path d={correctPath} fill={colors.accent} />
      {trendPath && (
        <>
          <Path d={trendPath} fill="none" stroke={colors.surface} strokeWidth={5} />
          <Path
            d={trendPath}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </>
      )}
    </>
  );
};

export default PronationPlot;
