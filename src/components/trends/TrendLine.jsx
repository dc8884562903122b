import { Circle, Path } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';
import GradientArea from '../common/GradientArea';

const TrendLine = ({ geometry, color, selectedIndex }) => {
  const { colors } = useTheme();
  return (
    <>
      <GradientArea path={geometry.areaPath} color={color} />
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {geometry.points.map(
        (point, index) =>
          point && (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={index === selectedIndex ? 5 : 3.5}
              fill={index === selectedIndex ? color : colors.surface}
              stroke={color}
              strokeWidth={2}
            />
          ),
      )}
    </>
  );
};

export default TrendLine;
