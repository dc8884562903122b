import { View } from 'react-native';
import Svg from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import { createFirstRunStyles } from '../../styles/firstRun.styles';

/** Fits SVG `children`, drawn in a square of 340 units around the origin, into its parent. */
const Illustration = ({ label, children }) => {
  const styles = useStyles(createFirstRunStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox="-170 -170 340 340">
        {children}
      </Svg>
    </View>
  );
};

export default Illustration;
