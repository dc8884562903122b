import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

const TOP_OPACITY = 0.26;

/** SVG content: the area under a chart's line, which fades out towards the axis. */
const GradientArea = ({ path, color }) => {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={TOP_OPACITY} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
};

export default GradientArea;
