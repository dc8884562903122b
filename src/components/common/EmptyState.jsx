import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Shuttlecock from './Shuttlecock';

const DOTTED_ARC_PATH = 'M-65 38A75 75 0 1 1 38 65';

/** Shows a shuttlecock unless `icon` names an icon to show instead. `action` is Button props. */
const EmptyState = ({ icon, color = 'accent', title, message, action }) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View aria-hidden style={styles.illustration}>
        <Svg width="100%" height="100%" viewBox="-96 -96 192 192" style={styles.backdrop}>
          <Path
            d={DOTTED_ARC_PATH}
            fill="none"
            stroke={colors[color]}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="1 9"
          />
          {!icon && <Shuttlecock transform="rotate(35)" />}
        </Svg>
        {icon && <Icon name={icon} size={56} color={color} />}
      </View>
      <AppText role="heading" variant="subtitle" style={styles.stateTitle}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.stateMessage}>
        {message}
      </AppText>
      {action && <Button style={styles.stateAction} {...action} />}
    </View>
  );
};

export default EmptyState;
