import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCardPartStyles } from '../../styles/shareCard.styles';
import CardText from './CardText';

const CardQuantity = ({ stat, variant, unitVariant = 'caption', color }) => {
  const styles = useStyles(createCardPartStyles);
  return (
    <View style={styles.quantity}>
      <CardText variant={variant} color={color}>
        {stat.value}
      </CardText>
      {stat.unit && (
        <CardText variant={unitVariant} color="textMuted">
          {stat.unit}
        </CardText>
      )}
    </View>
  );
};

export default CardQuantity;
