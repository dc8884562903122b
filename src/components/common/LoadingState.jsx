import { ActivityIndicator, View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';

const LoadingState = ({ label }) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator accessible aria-label={label} size="large" color={colors.accent} />
    </View>
  );
};

export default LoadingState;
