import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import useEntranceProgress from '../../hooks/useEntranceProgress';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** `percent` null draws only the track. `children` are centred inside the ring. */
const ProgressRing = ({ percent, size, strokeWidth, isAnimated = false, children }) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  const progress = useEntranceProgress(isAnimated);

  const center = size / 2;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * (percent ?? 0)) / 100;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference - arcLength * progress.get(),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.surfaceRaised} />
        {arcLength > 0 && (
          <AnimatedCircle
            {...circleProps}
            animatedProps={animatedProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.ringCenter}>{children}</View>
    </View>
  );
};

export default ProgressRing;
