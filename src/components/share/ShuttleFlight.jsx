import Svg, { Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Shuttlecock from '../common/Shuttlecock';

const SHUTTLECOCK_LENGTH = 100;
const EDGE_MARGIN = 4;

/** A shuttlecock of length `size` that drops from a dotted arc into the lower right corner. */
const ShuttleFlight = ({ width, height, size }) => {
  const { colors } = useTheme();
  const x = width - 0.55 * size;
  const y = height - 0.55 * size;
  const arcEnd = [x - 0.55 * size, y - 0.25 * size];
  const arcControl = [0.55 * arcEnd[0], -0.3 * arcEnd[1]];
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M${EDGE_MARGIN} ${height - EDGE_MARGIN}Q${arcControl} ${arcEnd}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="0.1 12"
      />
      <Shuttlecock
        transform={`translate(${x} ${y}) rotate(-62) scale(${size / SHUTTLECOCK_LENGTH})`}
      />
    </Svg>
  );
};

export default ShuttleFlight;
