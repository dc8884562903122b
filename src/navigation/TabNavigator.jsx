import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ROUTES } from '../constants/navigation.constants';
import CalendarScreen from '../screens/CalendarScreen';
import RecordsScreen from '../screens/RecordsScreen';
import SessionsScreen from '../screens/SessionsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TrendsScreen from '../screens/TrendsScreen';
import FloatingTabBar from './FloatingTabBar';
import TabBarFade from './TabBarFade';

const Tab = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => (
  <>
    <TabBarFade />
    <FloatingTabBar {...tabBarProps} />
  </>
);

const TabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name={ROUTES.SESSIONS} component={SessionsScreen} />
    <Tab.Screen name={ROUTES.TRENDS} component={TrendsScreen} />
    <Tab.Screen name={ROUTES.CALENDAR} component={CalendarScreen} />
    <Tab.Screen name={ROUTES.RECORDS} component={RecordsScreen} />
    <Tab.Screen name={ROUTES.SETTINGS} component={SettingsScreen} />
  </Tab.Navigator>
);

export default TabNavigator;
