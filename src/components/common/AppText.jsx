import { Text } from 'react-native';
import useTheme from '../../hooks/useTheme';
import { getMaxFontScale, typography } from '../../theme/typography';

/** `variant` names a typography style and `color` a theme colour. */
const AppText = ({ variant = 'body', color = 'text', style, ...textProps }) => {
  const { colors, allowsFontScaling } = useTheme();
  return (
    <Text
      allowFontScaling={allowsFontScaling}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
};

export default AppText;
