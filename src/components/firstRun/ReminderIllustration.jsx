import { Circle, G, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import Illustration from './Illustration';

const BELL_PATH = 'M-58 42C-44 28 -44 12 -44 -8A44 46 0 0 1 44 -8C44 12 44 28 58 42Z';
const SOUND_PATH = 'M-72 -14A74 74 0 0 1 -52 -58M72 -14A74 74 0 0 0 52 -58';
const TRAINING_DAYS = [false, true, false, true, false, true, false];

const ReminderIllustration = () => {
  const { colors } = useTheme();
  return (
    <Illustration label="A bell rings above a week with three training days ticked.">
      <G transform="translate(0 -42) rotate(12)" strokeLinecap="round" strokeLinejoin="round">
        <Circle r={104} fill={colors.lime} fillOpacity={0.07} />
        <Circle cy={52} r={17} fill={colors.lime} />
        <Circle cy={-58} r={9} fill={colors.text} />
        <Path d={BELL_PATH} fill={colors.text} stroke={colors.text} strokeWidth={8} />
        <Path d={SOUND_PATH} fill="none" stroke={colors.lime} strokeWidth={7} />
      </G>
      {TRAINING_DAYS.map((isTrainingDay, index) => (
        <G key={index} transform={`translate(${(index - 3) * 42} 112)`}>
          <Rect
            x={-18}
            y={-24}
            width={36}
            height={48}
            rx={13}
            fill={isTrainingDay ? colors.lime : colors.surfaceRaised}
          />
          {isTrainingDay && (
            <Path
              d="M-8 1L-2 7L8 -6"
              fill="none"
              stroke={colors.night}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </G>
      ))}
    </Illustration>
  );
};

export default ReminderIllustration;
