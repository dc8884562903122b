import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';

/** A doubles court in decimetres: boundary, singles sidelines, service lines and centre lines. */
const COURT_PATH =
  'M0 0H61V134H0Z M4.6 0V134 M56.4 0V134 M0 7.6H61 M0 126.4H61 M0 47.2H61 M0 86.8H61 M30.5 0V47.2 M30.5 86.8V134';

/** Fills its parent with a faint, tilted court at the right edge. */
const CourtLines = () => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMaxYMid slice">
        <Path
          d={COURT_PATH}
          transform="translate(82 -32) rotate(18)"
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.09}
          strokeWidth={0.5}
        />
      </Svg>
    </View>
  );
};

export default CourtLines;
