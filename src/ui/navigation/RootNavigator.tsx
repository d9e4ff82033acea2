import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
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
        screenLayout={({ children }) => <StackScreenLayout>{children}</StackScreenLayout>}
      />
    </ThemeProvider>
  );
}

/** An iOS modal covers the root view and has its own safe area, so both are provided per screen. */
function StackScreenLayout({ children }: PropsWithChildren): ReactElement {
  const content = <OverlayProvider>{children}</OverlayProvider>;
  return Platform.OS === 'ios' ? <SafeAreaProvider>{content}</SafeAreaProvider> : content;
}
