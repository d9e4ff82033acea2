import { router } from 'expo-router';

import { routes } from './routes';

/** Closes the current screen, or opens Units when the stack holds no other screen. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(routes.units());
  }
}
