import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Shuttlecock from '../common/Shuttlecock';
import Illustration from './Illustration';
import RacketArtwork from './RacketArtwork';

const PATHS = {
  legs: 'M-42 76C-50 88 -58 98 -60 108C-64 120 -62 134 -64 148H-54C-51 134 -44 122 -43 110L-22 88Z M6 85L29 108C33 122 44 134 51 147L60 143C55 130 53 114 45 102C40 92 33 82 24 73Z',
  shoes: 'M-66 146H-52L-51 157H-80Q-80 150 -66 146Z M49 146L61 140Q66 148 77 151V157H58Z',
  freeArm:
    'M-48 -36C-53 -48 -58 -58 -63 -66C-67 -78 -71 -92 -76 -104C-82 -108 -86 -116 -85 -124Q-83 -128 -80 -124L-74 -115L-70 -119Q-67 -119 -68 -115L-68 -106C-62 -94 -53 -82 -50 -72L-34 -46Z',
  racketArm: 'M34 -22L62 -13C63 -30 67 -46 68 -62L78 -61C78 -42 81 -22 76 -6Q73 3 63 2L30 -4Z',
  neck: 'M-14 -52H-1L1 -34H-16Z',
  hair: 'M-25 -64C-30 -84 -14 -91 -3 -88C10 -86 14 -72 8 -60C5 -53 2 -50 -5 -49C-12 -49 -15 -54 -17 -63Q-21 -68 -25 -64Z',
  shorts: 'M-27 44H15C20 54 28 66 34 78L10 96L-7 72L-24 96L-50 80C-42 68 -32 56 -27 44Z',
  shirt:
    'M-17 -39Q-7 -35 2 -38C14 -33 30 -28 45 -22L39 1L22 -2C18 14 14 28 17 48Q-6 54 -29 47C-26 28 -32 6 -36 -14C-44 -22 -50 -32 -54 -42L-35 -53Q-28 -42 -17 -39Z',
};

/** A player seen from behind, so that the racket is on the same side as the viewer's own. */
const RacketArmIllustration = ({ handedness }) => {
  const { colors } = useTheme();
  return (
    <Illustration
      width={270}
      label={`A player seen from behind, with the racket and the watch on the ${handedness} arm.`}
    >
      <G transform={`scale(${handedness === 'left' ? -0.92 : 0.92} 0.92) translate(0 12)`}>
        <Ellipse cy={157} rx={104} ry={6} fill={colors.night} fillOpacity={0.35} />
        <Circle cx={73} cy={-52} r={36} fill={colors.lime} fillOpacity={0.14} />
        <G fill={colors.text}>
          <Path d={PATHS.legs} />
          <Path d={PATHS.freeArm} />
          <Path d={PATHS.racketArm} />
          <Path d={PATHS.neck} />
          <Ellipse cx={-9} cy={-66} rx={16} ry={19} />
        </G>
        <Path d={PATHS.hair} fill={colors.night} />
        <Path d={PATHS.shorts} fill={colors.night} />
        <Path d={PATHS.shirt} fill={colors.swings} />
        <Path d={PATHS.shoes} fill={colors.swings} />
        <RacketArtwork transform="translate(73 -74) rotate(-22) scale(0.52)" />
        <Ellipse cx={73} cy={-71} rx={9} ry={11} fill={colors.text} />
        <G transform="translate(73 -52) rotate(4)">
          <Circle r={36} fill="none" stroke={colors.lime} strokeWidth={2.5} />
          <Rect x={-8} y={-5} width={16} height={10} rx={2} fill={colors.night} />
          <Rect x={-3} y={-9} width={16} height={18} rx={5} fill={colors.night} />
          <Rect x={0} y={-6} width={10} height={12} rx={3} fill={colors.lime} />
        </G>
        <Shuttlecock transform="translate(-112 -158) rotate(-42) scale(0.36)" />
      </G>
    </Illustration>
  );
};

export default RacketArmIllustration;
