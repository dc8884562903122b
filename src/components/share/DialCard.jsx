import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { buildDialGeometry } from '../../charts/cardGeometry';
import ThemeContext from '../../context/Theme.context';
import { formatCount, formatInteger } from '../../helpers/format.helper';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createDialCardStyles } from '../../styles/shareCard.styles';
import { dialPanelTheme } from '../../theme/cardThemes';
import CardBrand from './CardBrand';
import CardQuantity from './CardQuantity';
import CardSparkline from './CardSparkline';
import CardStatRow from './CardStatRow';
import CardText from './CardText';

const DIAL_SIZE = 364;
const TICK_RADII = { innerRadius: 144, outerRadius: 176 };
const TICK_WIDTH = 8;
const SECONDS_PER_HOUR = 3600;

/** The dial shows the pronation rate. Without swings it is a clock face of the time on court. */
const getDialReading = ({ swingCount, pronationCorrectCount, activeSeconds }) =>
  swingCount > 0
    ? {
        fraction: pronationCorrectCount / swingCount,
        caption: `${formatInteger(pronationCorrectCount)} of ${formatCount(swingCount, 'swing')}`,
      }
    : { fraction: Math.min(1, activeSeconds / SECONDS_PER_HOUR), caption: 'Badminton training' };

/** A centred dial on lime, over a dark panel of details. */
const DialCard = ({ content, session, detail }) => {
  const styles = useStyles(createDialCardStyles);
  const { colors } = useTheme();

  const { dateText, leadStat, supportingStats } = content;
  const { fraction, caption } = getDialReading(session);
  const { filledPath, trackPath } = buildDialGeometry({ fraction, ...TICK_RADII });

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <CardBrand />
        <CardText variant="note">{dateText}</CardText>
      </View>
      <View style={styles.dial}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <G
            transform={`translate(${DIAL_SIZE / 2} ${DIAL_SIZE / 2})`}
            strokeWidth={TICK_WIDTH}
            strokeLinecap="round"
          >
            <Path d={trackPath} stroke={colors.surfaceRaised} />
            <Path d={filledPath} stroke={colors.accent} />
          </G>
        </Svg>
        <View style={styles.dialCenter}>
          <CardQuantity stat={leadStat} variant="numeralHero" unitVariant="numeral" />
          <CardText variant="brand" style={styles.dialLabel}>
            {leadStat.label}
          </CardText>
          <CardText variant="note" color="textMuted">
            {caption}
          </CardText>
        </View>
      </View>
      <View style={styles.panel}>
        <ThemeContext value={dialPanelTheme}>
          <CardStatRow stats={supportingStats} />
          <CardSparkline session={session} detail={detail} width={452} height={92} color="accent" />
        </ThemeContext>
      </View>
    </View>
  );
};

export default DialCard;
