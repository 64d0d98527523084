import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { useScopeDirection, useTheme } from '../design';
import {
  CategoryScreen,
  FavoritesScreen,
  FindScreen,
  RecentScreen,
  ResultsScreen,
  SettingsScreen,
} from '../screens';
import { useAppStore } from '../state';
import type { FindStackParams, RootStackParams, TabParams } from '../types';
import { TabBar } from './TabBar';

const RootStack = createNativeStackNavigator<RootStackParams>();
const Tabs = createBottomTabNavigator<TabParams>();
const FindStack = createNativeStackNavigator<FindStackParams>();

const SCREEN_OPTIONS = { headerShown: false };

function FindNavigator(): ReactNode {
  return (
    <FindStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <FindStack.Screen component={FindScreen} name="Find" />
      <FindStack.Screen component={CategoryScreen} name="Category" />
      <FindStack.Screen component={ResultsScreen} name="Results" />
    </FindStack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function TabNavigator(): ReactNode {
  const localeCode = useAppStore(state => state.locale.code);
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {/* A new key recreates the tabs: Find resets, and the lists re-render only when next opened. */}
      <Tabs.Group navigationKey={localeCode}>
        <Tabs.Screen component={FindNavigator} name="FindTab" />
        <Tabs.Screen component={FavoritesScreen} name="FavoritesTab" />
        <Tabs.Screen component={RecentScreen} name="RecentTab" />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const direction = useScopeDirection();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer direction={direction} theme={theme}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
        <RootStack.Screen component={TabNavigator} name="Tabs" />
        <RootStack.Screen component={SettingsScreen} name="Settings" />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
