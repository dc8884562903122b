import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Shuttlecock from '../common/Shuttlecock';
import Illustration from './Illustration';
import RacketArtwork from './RacketArtwork';

const SHIRT_PATH =
  'M-40 -22Q-10 -22 22 -8L43 -5L40 19L20 17L12 66H-32L-36 8L-47 0L-56 -22L-42 -36Z';
const SHORTS_PATH = 'M-32 68H12L31 97L7 109L-10 88L-25 108L-50 97Z';

/** A player seen from behind, so that the racket is on the same side as the viewer's own. */
const RacketArmIllustration = ({ handedness }) => {
  const { colors } = useTheme();
  const limbProps = { fill: 'none', stroke: colors.text, strokeLinecap: 'round' };
  return (
    <Illustration
      label={`A player seen from behind, with the racket and the watch on the ${handedness} arm.`}
    >
      <G transform={`scale(${handedness === 'left' ? -1 : 1} 1)`} strokeLinejoin="round">
        <Ellipse cx={-8} cy={153} rx={96} ry={7} fill={colors.night} fillOpacity={0.35} />
        <Path
          d="M-34 96L-52 118L-62 147H-74M16 97L36 118L48 147H60"
          {...limbProps}
          strokeWidth={15}
        />
        <Path d="M-45 -20L-68 -52L-80 -90M34 6L68 10L82 -36" {...limbProps} strokeWidth={14} />
        <Path d="M-8 -14L-7 -30" {...limbProps} strokeWidth={13} />
        <Circle cx={-6} cy={-46} r={19} fill={colors.text} />
        <Path d={SHORTS_PATH} fill={colors.night} stroke={colors.night} strokeWidth={4} />
        <Path d={SHIRT_PATH} fill={colors.swings} stroke={colors.swings} strokeWidth={4} />
        <RacketArtwork transform="translate(85 -46) rotate(-12) scale(0.54)" />
        <Circle cx={85} cy={-46} r={10} fill={colors.text} />
        <Circle cx={-82} cy={-95} r={9} fill={colors.text} />
        <G transform="translate(78 -23) rotate(17)">
          <Circle
            r={27}
            fill={colors.lime}
            fillOpacity={0.16}
            stroke={colors.lime}
            strokeWidth={2.5}
          />
          <Circle
            r={39}
            fill="none"
            stroke={colors.lime}
            strokeOpacity={0.5}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray="0.5 7"
          />
          <Rect x={-11} y={-5} width={22} height={10} rx={3} fill={colors.lime} />
          <Rect x={-7} y={-8} width={14} height={16} rx={5} fill={colors.night} />
          <Circle r={3} fill={colors.lime} />
        </G>
        <Shuttlecock transform="translate(-112 -136) rotate(-55) scale(0.36)" />
      </G>
    </Illustration>
  );
};

export default RacketArmIllustration;
