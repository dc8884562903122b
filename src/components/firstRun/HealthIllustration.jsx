import { Circle, Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Shuttlecock from '../common/Shuttlecock';
import Illustration from './Illustration';

const HEART_PATH =
  'M0 78C-40 50 -80 20 -80 -22C-80 -48 -61 -66 -38 -66C-22 -66 -8 -57 0 -43C8 -57 22 -66 38 -66C61 -66 80 -48 80 -22C80 20 40 50 0 78Z';
const PULSE_PATH = 'M-52 0H-28L-16 -24L4 30L18 -8L24 0H52';
const RING_RADIUS = 126;

const HealthIllustration = () => {
  const { colors } = useTheme();
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <Illustration label="A shuttlecock closes an activity ring around a heart.">
      <Circle r={RING_RADIUS} fill="none" stroke={colors.surfaceRaised} strokeWidth={18} />
      <Path
        d={`M0 ${-RING_RADIUS}A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${-RING_RADIUS} 0`}
        stroke={colors.lime}
        strokeWidth={18}
        {...lineProps}
      />
      <Path d={HEART_PATH} fill={colors.heartRate} />
      <Path d={PULSE_PATH} stroke={colors.white} strokeWidth={7} {...lineProps} />
      <Shuttlecock transform="translate(-108 -64) rotate(210) scale(0.8)" fillColor="heroEnd" />
    </Illustration>
  );
};

export default HealthIllustration;
