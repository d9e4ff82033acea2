import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePreferences } from '@/hooks/usePreferences';
import { ColorSchemeOverride } from '@/ui/theme';

import { routes } from './routes';
import { TabBar } from './TabBar';

export function TabNavigator(): ReactElement {
  const { hasCompletedWelcome } = usePreferences();
  if (!hasCompletedWelcome) return <Redirect href={routes.welcome()} />;

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScreenLayout>{children}</TabScreenLayout>}
      tabBar={renderTabBar}
    />
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const isUnderCamera = props.state.routes[props.state.index]?.name === 'scan';
  return (
    <ColorSchemeOverride value={isUnderCamera ? 'dark' : undefined}>
      <TabBar {...props} />
    </ColorSchemeOverride>
  );
}

/** Removes the bottom inset, which the tab bar already covers. */
function TabScreenLayout({ children }: PropsWithChildren): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(() => ({ ...windowInsets, bottom: 0 }), [windowInsets]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
