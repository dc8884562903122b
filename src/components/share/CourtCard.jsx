import { View } from 'react-native';
import ThemeContext from '../../context/Theme.context';
import useStyles from '../../hooks/useStyles';
import { createCourtCardStyles } from '../../styles/shareCard.styles';
import { courtLeadTheme } from '../../theme/cardThemes';
import CardBrand from './CardBrand';
import CardSparkline from './CardSparkline';
import CardStat from './CardStat';
import CardText from './CardText';

const ServiceCourt = ({ stat, style }) => {
  const styles = useStyles(createCourtCardStyles);
  return (
    <View style={[styles.serviceCourt, style]}>
      <CardStat stat={stat} variant="numeralLarge" isCentered />
    </View>
  );
};

/** A court seen from above: a stat in each service court and the sparkline as the net. */
const CourtCard = ({ content, session, detail }) => {
  const styles = useStyles(createCourtCardStyles);
  const { dateText, leadStat, supportingStats } = content;
  return (
    <View style={styles.card}>
      <View style={styles.margin}>
        <CardText variant="label">{dateText}</CardText>
      </View>
      <View style={styles.court}>
        <View style={styles.backAlley} />
        <View style={styles.serviceCourts}>
          <ThemeContext value={courtLeadTheme}>
            <ServiceCourt stat={leadStat} style={styles.leadCourt} />
          </ThemeContext>
          <View style={styles.centerLine} />
          <ServiceCourt stat={supportingStats[0]} />
        </View>
        <View style={styles.forecourt}>
          <CardSparkline
            session={session}
            detail={detail}
            width={396}
            height={132}
            color="accent"
          />
          <View style={[styles.netPost, styles.leftNetPost]} />
          <View style={[styles.netPost, styles.rightNetPost]} />
        </View>
        <View style={styles.serviceCourts}>
          <ServiceCourt stat={supportingStats[1]} />
          <View style={styles.centerLine} />
          <ServiceCourt stat={supportingStats[2]} />
        </View>
        <View style={styles.backAlley} />
        <View style={styles.sidelines} />
      </View>
      <View style={styles.margin}>
        <CardBrand />
      </View>
    </View>
  );
};

export default CourtCard;
