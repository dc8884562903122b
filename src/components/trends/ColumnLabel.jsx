import AppText from '../common/AppText';

/** A column cannot widen, so its text barely scales; the card's headline shows the value large. */
const MAX_FONT_SCALE = 1.15;

const ColumnLabel = ({ isSelected, ...textProps }) => (
  <AppText
    variant={isSelected ? 'footnoteStrong' : 'footnote'}
    color={isSelected ? 'text' : 'textMuted'}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...textProps}
  />
);

export default ColumnLabel;
