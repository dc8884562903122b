import { LinearGradient } from 'expo-linear-gradient';
import ThemeContext from '../../context/Theme.context';
import useStyles from '../../hooks/useStyles';
import { createCommonStyles } from '../../styles/common.styles';
import { heroTheme } from '../../theme/themes';
import CourtLines from './CourtLines';

const GRADIENT_COLORS = [heroTheme.colors.heroStart, heroTheme.colors.heroEnd];

/** The green card. Its children use `theme`, whatever the system's colour scheme. */
const HeroCard = ({ theme = heroTheme, style, children, ...viewProps }) => {
  const styles = useStyles(createCommonStyles);
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
      {...viewProps}
    >
      <CourtLines />
      <ThemeContext value={theme}>{children}</ThemeContext>
    </LinearGradient>
  );
};

export default HeroCard;
