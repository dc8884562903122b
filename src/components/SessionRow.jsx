import { useWindowDimensions, View } from 'react-native';
import { getSessionDay } from '../domain/localDay';
import { calculatePronationPercent } from '../domain/rates';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatMaxSpeed,
  formatPercent,
  formatRelativeDay,
  formatSessionTime,
  getDurationQuantity,
  pluralizeNoun,
} from '../helpers/format.helper';
import useStyles from '../hooks/useStyles';
import { createSessionRowStyles } from '../styles/sessionRow.styles';
import { isCompactLayout } from '../theme/breakpoints';
import AppText from './common/AppText';
import Chip from './common/Chip';
import ProgressRing from './common/ProgressRing';
import Quantity from './common/Quantity';
import Touchable from './common/Touchable';

const RING_PROPS = { regular: { size: 54, strokeWidth: 5 }, compact: { size: 48, strokeWidth: 4 } };

const SessionRow = ({ session, today, hasRecord, ...touchableProps }) => {
  const styles = useStyles(createSessionRowStyles);
  const isCompact = isCompactLayout(useWindowDimensions());

  const { swingCount, activeSeconds } = session;
  const dayText = formatRelativeDay(getSessionDay(session), today);
  const timeText = formatSessionTime(session);
  const pronationPercent = calculatePronationPercent(session);
  const quantityProps = {
    variant: isCompact ? 'numeralTiny' : 'numeralSmall',
    unitVariant: 'footnote',
  };
  const labelParts = [
    `${dayText} ${timeText}`,
    formatCount(swingCount, 'swing'),
    formatDuration(activeSeconds),
    swingCount > 0 && `${formatMaxSpeed(session)} km/h max`,
    swingCount > 0 && `${pronationPercent}% pronation`,
    hasRecord && 'record',
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.row, isCompact && styles.compactRow]}
      {...touchableProps}
    >
      <ProgressRing
        percent={pronationPercent}
        {...(isCompact ? RING_PROPS.compact : RING_PROPS.regular)}
      >
        <AppText variant="numeralTiny" allowFontScaling={false}>
          {formatPercent(pronationPercent)}
        </AppText>
      </ProgressRing>
      <View style={styles.details}>
        <View style={styles.header}>
          <View style={styles.date}>
            <AppText variant="heading">{dayText}</AppText>
            <AppText variant="caption" color="textMuted">
              {timeText}
            </AppText>
          </View>
          {hasRecord && <Chip icon="trophy" label={isCompact ? null : 'Record'} />}
        </View>
        <View style={styles.quantities}>
          <Quantity
            {...quantityProps}
            value={formatInteger(swingCount)}
            unit={pluralizeNoun(swingCount, 'swing')}
          />
          <Quantity {...quantityProps} {...getDurationQuantity(activeSeconds)} />
          {swingCount > 0 && (
            <Quantity
              {...quantityProps}
              value={formatMaxSpeed(session)}
              unit={isCompact ? 'km/h' : 'km/h max'}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
};

export default SessionRow;
