import { G, Path } from 'react-native-svg';
import { SHUTTLECOCK_PATHS } from '../../constants/artwork.constants';
import useTheme from '../../hooks/useTheme';

/** SVG content, about 60 by 100 units, centred on the origin with the cork at the bottom. */
const Shuttlecock = ({
  transform,
  lineColor = 'text',
  fillColor = 'surfaceRaised',
  corkColor = 'accent',
}) => {
  const { colors } = useTheme();
  return (
    <G transform={transform} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
      <Path d={SHUTTLECOCK_PATHS.skirt} fill={colors[fillColor]} stroke={colors[lineColor]} />
      <Path d={SHUTTLECOCK_PATHS.ribs} fill="none" stroke={colors[lineColor]} />
      <Path d={SHUTTLECOCK_PATHS.cork} fill={colors[corkColor]} stroke={colors[corkColor]} />
    </G>
  );
};

export default Shuttlecock;
