import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SyncBar } from '@/app/auth/SyncBar';
import { CostsScreen } from '@/app/costs/CostsScreen';
import { EstimatesScreen } from '@/app/estimates/EstimatesScreen';
import { JobsScreen } from '@/app/jobs/JobsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { ToolsScreen } from '@/app/tools/ToolsScreen';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/context/theme';
import { typography } from '@/styles/tokens';

import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 58;
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Jobs: 'work',
  Estimates: 'description',
  Tools: 'handyman',
  Costs: 'bar-chart',
  Settings: 'settings',
};

/** In a browser, an inactive tab stays in the page, where the Tab key would reach its controls. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.scene, isHidden && styles.hidden]}>
      <ErrorBoundary>{children}</ErrorBoundary>
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => (
        <>
          <SyncBar />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} tone={focused ? 'accent' : 'muted'} />
        ),
      })}
    >
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Estimates" component={EstimatesScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Costs" component={CostsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
  // Wider than the item's padded box, so that "Estimates" fits a 320 px screen.
  label: { ...typography.pill, minWidth: 64 },
});
