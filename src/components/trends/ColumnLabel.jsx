import AppText from '../common/AppText';

/** A column cannot widen, so its text does not scale; the card's headline shows the value large. */
const ColumnLabel = ({ isSelected, ...textProps }) => (
  <AppText
    variant={isSelected ? 'footnoteStrong' : 'footnote'}
    color={isSelected ? 'text' : 'textMuted'}
    allowFontScaling={false}
    {...textProps}
  />
);

export default ColumnLabel;
