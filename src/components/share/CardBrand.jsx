import { View } from 'react-native';
import Svg from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import { createCardPartStyles } from '../../styles/shareCard.styles';
import Shuttlecock from '../common/Shuttlecock';
import CardText from './CardText';

const MARK_SIZE = 32;

const CardBrand = () => {
  const styles = useStyles(createCardPartStyles);
  return (
    <View style={styles.brand}>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="-50 -58 108 108">
        <Shuttlecock transform="rotate(35)" fillColor="accent" lineColor="background" />
      </Svg>
      <CardText variant="brand">Featherturn</CardText>
    </View>
  );
};

export default CardBrand;
