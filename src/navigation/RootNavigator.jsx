import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { ROUTES } from '../constants/navigation.constants';
import useProfile from '../hooks/useProfile';
import useTheme from '../hooks/useTheme';
import FirstRunScreen from '../screens/FirstRunScreen';
import NoteScreen from '../screens/NoteScreen';
import ReportScreen from '../screens/ReportScreen';
import ShareCardScreen from '../screens/ShareCardScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// The full-width back swipe of iOS would compete with a screen's own horizontal gestures.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const RootNavigator = () => {
  const { colors, isDark } = useTheme();
  const { status, profile } = useProfile();

  // The splash screen covers the first read of the profile.
  if (status === 'loading') return null;

  const isFirstRun = status === 'ready' && !profile.hasCompletedFirstRun;
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isFirstRun ? (
          <Stack.Screen name={ROUTES.FIRST_RUN} component={FirstRunScreen} />
        ) : (
          <>
            <Stack.Screen name={ROUTES.TABS} component={TabNavigator} />
            <Stack.Screen name={ROUTES.REPORT} component={ReportScreen} options={EDGE_SWIPE_ONLY} />
            <Stack.Screen name={ROUTES.NOTE} component={NoteScreen} />
            <Stack.Screen
              name={ROUTES.SHARE_CARD}
              component={ShareCardScreen}
              options={EDGE_SWIPE_ONLY}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
