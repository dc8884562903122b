import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import { PLOT_HEIGHT } from '../../styles/trends.styles';

const BAR_WIDTH = 22;
const CORNER_RADIUS = 6;
const UNSELECTED_OPACITY = 0.5;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

/** The lower corners extend below the plot, which clips them, so only the top looks rounded. */
const TrendBar = ({ point, color, isSelected }) => {
  const progress = useEntranceProgress();
  const barHeight = PLOT_HEIGHT - point.y;
  const animatedProps = useAnimatedProps(() => ({ y: PLOT_HEIGHT - barHeight * progress.get() }));
  return (
    <AnimatedRect
      animatedProps={animatedProps}
      x={point.x - BAR_WIDTH / 2}
      width={BAR_WIDTH}
      height={barHeight + CORNER_RADIUS}
      rx={CORNER_RADIUS}
      fill={color}
      fillOpacity={isSelected ? 1 : UNSELECTED_OPACITY}
    />
  );
};

const TrendBars = ({ geometry, color, selectedIndex }) =>
  geometry.points.map(
    (point, index) =>
      point && (
        <TrendBar key={index} point={point} color={color} isSelected={index === selectedIndex} />
      ),
  );

export default TrendBars;
