import { View } from 'react-native';
import Svg from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import { createFirstRunStyles } from '../../styles/firstRun.styles';

const HEIGHT = 360;

/** Fits SVG `children`, drawn around the origin in `width` by HEIGHT units, into its parent. */
const Illustration = ({ label, width = 330, children }) => {
  const styles = useStyles(createFirstRunStyles);
  return (
    <View accessible role="img" aria-label={label} style={styles.artwork}>
      <Svg width="100%" height="100%" viewBox={[-width / 2, -HEIGHT / 2, width, HEIGHT].join(' ')}>
        {children}
      </Svg>
    </View>
  );
};

export default Illustration;
