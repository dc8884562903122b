import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import ThemeContext from '../context/Theme.context';
import { fontAssets } from '../theme/fontAssets';
import { darkTheme, lightTheme } from '../theme/themes';

const ThemeProvider = ({ children }) => {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  // After a font error the app still opens, in the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      <PaperProvider theme={theme.paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};

export default ThemeProvider;
