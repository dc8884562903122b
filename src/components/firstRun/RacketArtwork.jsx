import { Ellipse, G, Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

const HEAD_RADIUS_X = 40;
const HEAD_RADIUS_Y = 52;
const HEAD_CENTER_Y = -158;
const STRING_OFFSETS = [-0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75];

const STRINGS_PATH = STRING_OFFSETS.map((offset) => {
  const chord = Math.sqrt(1 - offset ** 2);
  const mainString = `M${offset * HEAD_RADIUS_X} ${-chord * HEAD_RADIUS_Y}v${2 * chord * HEAD_RADIUS_Y}`;
  const crossString = `M${-chord * HEAD_RADIUS_X} ${offset * HEAD_RADIUS_Y}h${2 * chord * HEAD_RADIUS_X}`;
  return mainString + crossString;
}).join('');

/**
 * SVG content, 250 units long, pointing up from a grip at the origin. `faceScale` runs from near 0,
 * edge-on, to 1, face-on.
 */
const RacketArtwork = ({ faceScale = 1, opacity = 1, hasGrip = true, transform }) => {
  const { colors } = useTheme();
  return (
    <G transform={transform} opacity={opacity} fill="none" strokeLinecap="round">
      <Path d={`M0 -40V${HEAD_CENTER_Y + HEAD_RADIUS_Y}`} stroke={colors.white} strokeWidth={4} />
      <Path
        d={STRINGS_PATH}
        transform={`translate(0 ${HEAD_CENTER_Y}) scale(${faceScale} 1)`}
        stroke={colors.textMuted}
        strokeOpacity={0.7}
      />
      <Ellipse
        cy={HEAD_CENTER_Y}
        rx={HEAD_RADIUS_X * faceScale}
        ry={HEAD_RADIUS_Y}
        stroke={colors.white}
        strokeWidth={5}
      />
      {hasGrip && <Path d="M0 36V-50" stroke={colors.swings} strokeWidth={13} />}
    </G>
  );
};

export default RacketArtwork;
