import { CrashScreen } from '@/ui/navigation/CrashScreen';

export { RootNavigator as default } from '@/ui/navigation/RootNavigator';
export { CrashScreen as ErrorBoundary };

export const unstable_settings = {
  // Keeps the tabs under a screen that a deep link opened, so that Back has a destination.
  anchor: '(tabs)',
  screenErrorBoundary: CrashScreen,
};
