import { Circle, G, Path, Rect } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

const STRAP_PATH =
  'M-40 -54L-33 -90Q-31 -98 -23 -98H23Q31 -98 33 -90L40 -54V54L33 90Q31 98 23 98H-23Q-31 98 -33 90L-40 54Z';
const RECENT_VERDICTS = [true, true, false, true, true];

/** SVG content, 130 by 196 units, centred on the origin. */
const WatchArtwork = ({ isActive = true, transform }) => {
  const { colors } = useTheme();
  const symbolProps = { fill: 'none', strokeWidth: 7, strokeLinecap: 'round' };
  return (
    <G transform={transform} strokeLinejoin="round">
      <Path d={STRAP_PATH} fill={isActive ? colors.lime : colors.textMuted} />
      <Rect x={54} y={-32} width={11} height={24} rx={4} fill={colors.border} />
      <Rect
        x={-55}
        y={-64}
        width={110}
        height={128}
        rx={34}
        fill={colors.night}
        stroke={colors.border}
        strokeWidth={6}
      />
      {isActive ? (
        <>
          <Circle cy={-12} r={29} fill={colors.lime} />
          <Path d="M-13 -11L-4 -2L13 -22" stroke={colors.night} {...symbolProps} />
          {RECENT_VERDICTS.map((isCorrect, index) => (
            <Circle
              key={index}
              cx={(index - 2) * 15}
              cy={38}
              r={4}
              fill={isCorrect ? colors.lime : 'none'}
              stroke={isCorrect ? colors.lime : colors.textMuted}
              strokeWidth={1.5}
            />
          ))}
        </>
      ) : (
        <Path d="M0 -26V6M0 24V25" stroke={colors.warning} {...symbolProps} strokeWidth={10} />
      )}
    </G>
  );
};

export default WatchArtwork;
