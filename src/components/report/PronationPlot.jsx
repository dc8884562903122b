import { Line, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

/** SVG content. Correct turns are filled and slow ones hollow, so colour is not the only cue. */
const PronationPlot = ({ geometry, plot, bestRun }) => {
  const { colors } = useTheme();
  const { scaleX, thresholdY, correctPath, slowPath, trendPath } = geometry;
  return (
    <>
      <Rect width={plot.width} height={thresholdY} fill={colors.accent} fillOpacity={0.06} />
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
      {bestRun && (
        <Line
          x1={scaleX(bestRun.startT)}
          x2={scaleX(bestRun.endT)}
          y1={plot.height}
          y2={plot.height}
          stroke={colors.warning}
          strokeWidth={5}
          strokeLinecap="round"
        />
      )}
    </>
  );
};

export default PronationPlot;
