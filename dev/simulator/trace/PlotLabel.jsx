import { Text } from 'react-native-svg';
import useTheme from '../../../src/hooks/useTheme';
import { typography } from '../../../src/theme/typography';

const PlotLabel = ({ variant = 'footnote', color = 'textMuted', ...textProps }) => {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography[variant];
  return <Text fontFamily={fontFamily} fontSize={fontSize} fill={colors[color]} {...textProps} />;
};

export default PlotLabel;
