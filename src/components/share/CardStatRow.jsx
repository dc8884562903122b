import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import { createCardPartStyles } from '../../styles/shareCard.styles';
import CardStat from './CardStat';

const CardStatRow = ({ stats }) => {
  const styles = useStyles(createCardPartStyles);
  return (
    <View style={styles.statRow}>
      {stats.map((stat) => (
        <CardStat key={stat.label} stat={stat} />
      ))}
    </View>
  );
};

export default CardStatRow;
