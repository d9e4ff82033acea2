import { DarkTheme, DefaultTheme, Stack, ThemeProvider, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CaptureMonitor } from '@/ui/capture/CaptureMonitor';
import { OverlayProvider } from '@/ui/components';
import { useTheme } from '@/ui/theme';

import { getScreenOptions } from './screenOptions';

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <CaptureMonitor />
      <Stack
        screenOptions={({ route }) => getScreenOptions(route.name)}
        screenLayout={({ route, children }) => (
          <StackScreenLayout routeName={route.name}>{children}</StackScreenLayout>
        )}
      />
    </ThemeProvider>
  );
}

interface StackScreenLayoutProps {
  routeName: string;
  children: ReactNode;
}

/** A native modal covers the root view and has its own safe area, so both are per screen. */
function StackScreenLayout({ routeName, children }: StackScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const isModal = getScreenOptions(routeName).presentation === 'modal';
  const content = <OverlayProvider isFocused={isFocused}>{children}</OverlayProvider>;
  return isModal ? <SafeAreaProvider>{content}</SafeAreaProvider> : content;
}
