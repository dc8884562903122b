import { EMPTY_VALUE, RECORD_LABELS } from '../constants/labels.constants';
import { DAYS_PER_WEEK, getSessionDay } from '../domain/localDay';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatRelativeDay,
  getDurationQuantity,
  pluralizeNoun,
} from './format.helper';

const RECORD_FORMATS = {
  fastestSwing: {
    icon: 'lightning-bolt',
    hint: 'Your quickest swing will appear here.',
    getQuantity: (speedKmh) => ({ value: formatInteger(speedKmh), unit: 'km/h' }),
    formatMargin: (marginKmh) => `${formatInteger(marginKmh)} km/h`,
  },
  longestSession: {
    icon: 'timer-outline',
    hint: 'Your longest session will appear here.',
    getQuantity: getDurationQuantity,
    formatMargin: formatDuration,
  },
  mostSwings: {
    icon: 'badminton',
    hint: 'Your busiest session will appear here.',
    getQuantity: (count) => ({ value: formatInteger(count), unit: pluralizeNoun(count, 'swing') }),
    formatMargin: (count) => formatCount(count, 'swing'),
  },
};

const describeMargin = ({ value, previousValue }, formatMargin) => {
  if (previousValue === null) return 'The one to beat';
  const margin = Math.round(value) - Math.round(previousValue);
  return `${margin > 0 ? formatMargin(margin) : 'Just'} above your previous best`;
};

/** Returns the texts of a record card. `record` is an entry of findRecords, or null. */
export const describeRecord = (kind, record, today) => {
  const { icon, hint, getQuantity, formatMargin } = RECORD_FORMATS[kind];
  const label = RECORD_LABELS[kind];
  if (record === null) {
    return {
      icon,
      label,
      quantity: { value: EMPTY_VALUE },
      caption: hint,
      isNew: false,
      summary: `${label}: none yet`,
    };
  }

  const day = getSessionDay(record.session);
  const quantity = getQuantity(record.value);
  const dayText = formatRelativeDay(day, today);
  const caption = describeMargin(record, formatMargin);
  return {
    icon,
    label,
    quantity,
    dayText,
    caption,
    isNew: today - day < DAYS_PER_WEEK,
    summary: `${label}: ${quantity.value} ${quantity.unit}. ${dayText}. ${caption}`,
  };
};
