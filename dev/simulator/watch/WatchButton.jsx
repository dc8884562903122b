import AppText from '../../../src/components/common/AppText';
import Touchable from '../../../src/components/common/Touchable';
import { watchStyles as styles, watchTheme } from '../styles/watch.styles';

const WatchButton = ({ label, background = 'button', color = 'onButton', onPress }) => (
  <Touchable
    aria-label={label}
    style={[styles.pill, { backgroundColor: watchTheme.colors[background] }]}
    onPress={onPress}
  >
    <AppText variant="heading" color={color}>
      {label}
    </AppText>
  </Touchable>
);

export default WatchButton;
