import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ActivitiesScreen } from '../screens/activities/ActivitiesScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { useIncomingFileNavigation } from '../screens/file-import/useIncomingFileNavigation';
import { RoutesScreen } from '../screens/routes/RoutesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useIncomingFileNavigation();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Routes" component={RoutesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
