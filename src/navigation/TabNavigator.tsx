import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import { useMe } from '../context/AccountContext';
import { ChatListScreen } from '../screens/main/ChatListScreen';
import { MapScreen } from '../screens/main/MapScreen';
import { PhotoRequiredScreen } from '../screens/main/PhotoRequiredScreen';
import { SecurityCenterScreen } from '../screens/main/SecurityCenterScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { MainTabParamList } from './types';

const Tabs = createBottomTabNavigator<MainTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  const { hasProfile } = useMe();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen
        name="Map"
        component={hasProfile ? MapScreen : PhotoRequiredScreen}
      />
      <Tabs.Screen
        name="Chats"
        component={hasProfile ? ChatListScreen : PhotoRequiredScreen}
      />
      <Tabs.Screen name="Safety" component={SecurityCenterScreen} />
      <Tabs.Screen name="Profile" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
