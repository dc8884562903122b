import { ActivityIndicator } from 'react-native';
import useStyles from '../../hooks/useStyles';
import useTheme from '../../hooks/useTheme';
import { createCommonStyles } from '../../styles/common.styles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'button', content: 'onButton' },
  secondary: { background: 'surfaceRaised', content: 'text' },
  destructive: { background: 'destructive', content: 'onButton' },
  destructiveText: { content: 'destructive' },
};

const Button = ({ label, icon, variant = 'primary', isBusy = false, disabled, style, onPress }) => {
  const styles = useStyles(createCommonStyles);
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={content} />}
      <AppText variant="heading" color={content} style={[styles.shrinkable, styles.centeredText]}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
