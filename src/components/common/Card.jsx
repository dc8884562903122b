import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';

const Card = ({ title, accessory, style, children, ...viewProps }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {title && (
        <View style={styles.cardHeader}>
          <AppText role="heading" variant="heading" style={styles.shrinkable}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
};

export default Card;
