import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PreferenceStoreContext } from '@/hooks/usePreferences';
import { ServicesContext } from '@/hooks/useServices';
import { SessionProvider } from '@/providers/SessionProvider';
import type { Services } from '@/services/services';
import { SessionExpiryPrompt } from '@/ui/account/SessionExpiryPrompt';
import { StartupErrorScreen } from '@/ui/startup/StartupErrorScreen';
import { useStartup } from '@/ui/startup/useStartup';
import { fontAssets } from '@/ui/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stored data are loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement | null {
  const startup = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error the text is drawn in the system font.
  const isLoaded = startup.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isLoaded) SplashScreen.hide();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'failed' ? (
            <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
          ) : (
            <ServicesContext value={services}>
              <PreferenceStoreContext value={startup.preferenceStore}>
                <SessionProvider sessionManager={startup.sessionManager}>
                  {children}
                  <SessionExpiryPrompt />
                </SessionProvider>
              </PreferenceStoreContext>
            </ServicesContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
