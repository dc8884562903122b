import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Shuttlecock from '../common/Shuttlecock';
import Illustration from './Illustration';
import RacketArtwork from './RacketArtwork';

const FOREARM_PATH = 'M-15 -8C-14 30 -27 70 -28 150H28C28 70 14 30 15 -8Z';
const PALM_PATH = 'M-33 16C-35 0 -30 -16 -17 -25L8 -24V26C2 30 -4 32 -9 36Z';
const THUMB_PATH = 'M-25 2C-24 -14 -14 -22 -9 -38C-6 -47 5 -45 4 -35C3 -24 -3 -18 -6 -8';
const FINGERS = [
  { y: -29, width: 27 },
  { y: -16, width: 30 },
  { y: -3, width: 29 },
  { y: 10, width: 25 },
];
const FOREARM_TRANSFORM = 'translate(-20 24) rotate(32)';

/** A right hand, seen from the side of the palm. */
const PronationIllustration = () => {
  const { colors } = useTheme();
  const outlineProps = { stroke: colors.heroStart, strokeWidth: 2, strokeLinecap: 'round' };
  const arrowProps = { fill: 'none', stroke: colors.lime, strokeWidth: 7, strokeLinecap: 'round' };
  return (
    <Illustration label="A forearm turns inward, which swings the racket from edge-on to face-on.">
      <Defs>
        <LinearGradient id="forearmFade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.55" stopColor={colors.text} />
          <Stop offset="1" stopColor={colors.text} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G transform="translate(-4 34) scale(-0.92 0.92)">
        <RacketArtwork transform="rotate(-44)" faceScale={0.16} opacity={0.25} hasGrip={false} />
        <RacketArtwork transform="rotate(-19)" faceScale={0.55} opacity={0.45} hasGrip={false} />
        <G transform="rotate(12)">
          <G transform={FOREARM_TRANSFORM}>
            <Path d="M-50 68A50 17 0 0 1 50 68" {...arrowProps} strokeOpacity={0.4} />
            <Path d={FOREARM_PATH} fill="url(#forearmFade)" />
          </G>
          <Path d={PALM_PATH} fill={colors.text} />
          <RacketArtwork />
          {FINGERS.map(({ y, width }) => (
            <Rect
              key={y}
              x={-9}
              y={y}
              width={width}
              height={14}
              rx={7}
              fill={colors.text}
              {...outlineProps}
            />
          ))}
          <Path d={THUMB_PATH} fill={colors.text} />
          <Path d="M4 -35C3 -24 -3 -18 -6 -8Q-9 0 -16 4" fill="none" {...outlineProps} />
          <G transform={FOREARM_TRANSFORM}>
            <Rect x={-19} y={14} width={38} height={16} rx={4} fill={colors.lime} />
            <Rect x={-27} y={9} width={12} height={26} rx={5} fill={colors.night} />
            <Path
              d="M-50 68A50 17 0 0 0 34 81"
              {...arrowProps}
              stroke={colors.heroEnd}
              strokeWidth={12}
            />
            <Path d="M-50 68A50 17 0 0 0 34 81" {...arrowProps} />
            <Path
              d="M28 69L52 74L36 93Z"
              {...arrowProps}
              fill={colors.lime}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          </G>
        </G>
      </G>
      <Shuttlecock transform="translate(-122 -122) rotate(112) scale(0.48)" />
    </Illustration>
  );
};

export default PronationIllustration;
