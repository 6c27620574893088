import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../screens/CalendarScreen';
import { GuidesScreen } from '../screens/GuidesScreen';
import { HomeScreen } from '../screens/HomeScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WeekScreen } from '../screens/WeekScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function DiaryTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="home" component={HomeScreen} />
      <Tabs.Screen name="calendar" getComponent={() => CalendarScreen} />
      <Tabs.Screen name="week" getComponent={() => WeekScreen} />
      <Tabs.Screen name="guides" getComponent={() => GuidesScreen} />
      <Tabs.Screen name="settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
