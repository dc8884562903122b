import { View } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createPosterCardStyles } from '../../styles/shareCard.styles';
import HeroCard from '../common/HeroCard';
import Icon from '../common/Icon';
import CardBrand from './CardBrand';
import CardQuantity from './CardQuantity';
import CardSparkline from './CardSparkline';
import CardStatRow from './CardStatRow';
import CardText from './CardText';

/** A longer value has a thousands comma, which needs smaller digits and room below them. */
const MAX_SHORT_VALUE_LENGTH = 4;

/** One very large number, set flush left on the green court. */
const PosterCard = ({ content, session, detail }) => {
  const styles = useStyles(createPosterCardStyles);
  const theme = useTheme();
  const { dateText, leadStat, supportingStats } = content;
  const isLongValue = leadStat.value.length > MAX_SHORT_VALUE_LENGTH;
  return (
    <HeroCard theme={theme} style={styles.card}>
      <CardText variant="label" color="textMuted">
        {dateText}
      </CardText>
      <View style={styles.lead}>
        <CardQuantity
          stat={leadStat}
          variant={isLongValue ? 'numeralPosterLong' : 'numeralPoster'}
          unitVariant="numeral"
          color="accent"
        />
        <View style={[styles.leadTitle, !isLongValue && styles.raisedLeadTitle]}>
          <CardText variant="title">{leadStat.label}</CardText>
          {leadStat.isRecord && (
            <View style={styles.recordTag}>
              <Icon name="trophy" size={20} color="warning" />
              <CardText variant="label" color="warning">
                Personal best
              </CardText>
            </View>
          )}
        </View>
      </View>
      <View style={styles.details}>
        <CardSparkline session={session} detail={detail} width={460} height={124} color="text" />
        <CardStatRow stats={supportingStats} />
      </View>
      <CardBrand />
    </HeroCard>
  );
};

export default PosterCard;
