import { Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

/** SVG content: the pauses and a line for each value tick, as one path each. */
const ChartGrid = ({ geometry: { pauseBands, valueTicks }, width, height }) => {
  const { colors } = useTheme();
  const pausePath = pauseBands.map(
    ({ startX, endX }) => `M${startX},0H${endX}V${height}H${startX}Z`,
  );
  const gridPath = valueTicks.map(({ y }) => `M0,${y}H${width}`);
  return (
    <>
      <Path d={pausePath.join('')} fill={colors.surfaceRaised} />
      <Path d={gridPath.join('')} stroke={colors.border} strokeWidth={0.75} />
    </>
  );
};

export default ChartGrid;
