import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import useTheme from '../../hooks/useTheme';

/** Decorative: the text or control around an icon carries its meaning. */
const Icon = ({ name, size = 24, color = 'text' }) => {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
};

export default Icon;
