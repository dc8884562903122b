import { cardTypography } from '../../theme/cardThemes';
import AppText from '../common/AppText';

/** `variant` names a card typography style. */
const CardText = ({ variant, style, ...textProps }) => (
  <AppText style={[cardTypography[variant], style]} {...textProps} />
);

export default CardText;
