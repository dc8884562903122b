import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import useTheme from '../../hooks/useTheme';

const TrendLine = ({ geometry, color, selectedIndex }) => {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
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
