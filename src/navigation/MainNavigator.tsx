import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type {
  NavigatorScreenParams,
  StaticScreenProps,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../constants/theme';
import type { ModuleName } from '../utils/useOpenModule';
import { DrawerContent } from './DrawerContent';
import { useModules } from './modules';
import { ResetOnDashboardLink } from './ResetOnDashboardLink';
import { TabBar } from './TabBar';

type TabParamList = Record<ModuleName, { fromDashboard: true } | undefined>;
type DrawerParamList = { Modules: NavigatorScreenParams<TabParamList> };

const Drawer = createDrawerNavigator<DrawerParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const renderDrawerContent = (props: DrawerContentComponentProps) => (
  <DrawerContent {...props} />
);
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderModule = ({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactNode;
}) => (
  <ResetOnDashboardLink params={route.params}>{children}</ResetOnDashboardLink>
);

export function MainNavigator(
  _: StaticScreenProps<NavigatorScreenParams<DrawerParamList> | undefined>,
) {
  const { scrim } = useColors();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: scrim,
      }}
    >
      <Drawer.Screen name="Modules" component={ModuleTabs} />
    </Drawer.Navigator>
  );
}

/** Every module is a tab screen, so the tab bar stays under those that only the drawer lists. */
function ModuleTabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderModule}
      screenOptions={{ headerShown: false }}
    >
      {useModules().map(module => (
        <Tab.Screen
          key={module.name}
          name={module.name}
          component={module.screen}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ drawer: { width: 304 } });
