import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCardPartStyles } from '../../styles/shareCard.styles';
import Icon from '../common/Icon';
import CardQuantity from './CardQuantity';
import CardText from './CardText';

/** A number over its label. A trophy marks a record. */
const CardStat = ({ stat, variant = 'numeral', isCentered = false }) => {
  const styles = useStyles(createCardPartStyles);
  return (
    <View style={isCentered && styles.centeredStat}>
      <CardQuantity stat={stat} variant={variant} />
      <View style={styles.statLabel}>
        <CardText variant="label" color="textMuted">
          {stat.label}
        </CardText>
        {stat.isRecord && <Icon name="trophy" size={19} color="warning" />}
      </View>
    </View>
  );
};

export default CardStat;
