import type { NativeStackNavigationOptions } from 'expo-router';

const FORM: NativeStackNavigationOptions = { presentation: 'modal' };
const FULL_SCREEN: NativeStackNavigationOptions = { presentation: 'fullScreenModal' };

export const OPTIONS_BY_ROUTE_NAME: Record<string, NativeStackNavigationOptions> = {
  'container/[id]/edit': FORM,
  'container/bulk': FORM,
  'container/new': FORM,
  'item/[id]/edit': FORM,
  'item/list': FORM,
  'item/new': FORM,
  'item/unnamed': FORM,
  'sign-in': FORM,
  'unit/[id]/edit': FORM,
  'unit/new': FORM,

  'area/[id]/scan': FULL_SCREEN,
  'item/capture': FULL_SCREEN,
  'photo/[id]': { ...FULL_SCREEN, animation: 'fade' },
  // The dismiss gesture of a modal would compete with dragging an area.
  'unit/[id]/layout': FULL_SCREEN,

  // From iOS 26, a swipe anywhere on the screen goes back, which would compete with panning the map.
  'unit/[id]/index': { fullScreenGestureEnabled: false },
  welcome: { animation: 'fade', gestureEnabled: false },
};

/**
 * Unlisted routes leave `presentation` unset. The native stack then pushes them, or presents them
 * modally when they open from a modal, where a pushed screen would be hidden on iOS.
 */
export function getScreenOptions(routeName: string): NativeStackNavigationOptions {
  return { headerShown: false, ...OPTIONS_BY_ROUTE_NAME[routeName] };
}
