import { Circle, G, Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Illustration from './Illustration';
import WatchArtwork from './WatchArtwork';

const PULSES = [
  { radius: 92, opacity: 1 },
  { radius: 120, opacity: 0.55 },
  { radius: 148, opacity: 0.25 },
];
const PULSE_HALF_ANGLE_RAD = 0.5;

const createPulsePath = (radius) => {
  const x = radius * Math.cos(PULSE_HALF_ANGLE_RAD);
  const y = radius * Math.sin(PULSE_HALF_ANGLE_RAD);
  const arc = `A${radius} ${radius} 0 0`;
  return `M${x} ${-y}${arc} 1 ${x} ${y}M${-x} ${-y}${arc} 0 ${-x} ${y}`;
};

const TapIllustration = () => {
  const { colors } = useTheme();
  return (
    <Illustration label="The watch pulses and shows a tick after a correct swing.">
      <G transform="rotate(-10)">
        {PULSES.map(({ radius, opacity }) => (
          <G key={radius}>
            <Circle r={radius} fill={colors.lime} fillOpacity={0.05} />
            <Path
              d={createPulsePath(radius)}
              fill="none"
              stroke={colors.lime}
              strokeOpacity={opacity}
              strokeWidth={7}
              strokeLinecap="round"
            />
          </G>
        ))}
        <WatchArtwork transform="scale(1.1)" />
      </G>
    </Illustration>
  );
};

export default TapIllustration;
