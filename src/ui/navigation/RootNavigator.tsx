import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CaptureMonitor } from '@/ui/capture/CaptureMonitor';
import { dismissToast, OverlayProvider } from '@/ui/components';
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
        screenLayout={({ children, options }) => (
          <StackScreenLayout isModal={options.presentation !== undefined}>
            {children}
          </StackScreenLayout>
        )}
      />
    </ThemeProvider>
  );
}

/** An iOS modal covers the root view and has its own safe area, so both are provided per screen. */
function StackScreenLayout({
  isModal,
  children,
}: PropsWithChildren<{ isModal: boolean }>): ReactElement {
  // An earlier toast would cover the modal's controls, and its Undo would seem to apply to them.
  // A layout effect runs before the modal's own effects, which may show a toast.
  useLayoutEffect(() => {
    if (isModal) dismissToast();
  }, [isModal]);

  const content = <OverlayProvider>{children}</OverlayProvider>;
  return Platform.OS === 'ios' ? <SafeAreaProvider>{content}</SafeAreaProvider> : content;
}
