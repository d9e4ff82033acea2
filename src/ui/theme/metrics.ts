import { useWindowDimensions } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { label: 3, control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const DISABLED_OPACITY = 0.4;
export const PRESSED_OPACITY = 0.6;
/** Android's largest text size. iOS goes up to 3.57, at which one word of a title fills a line. */
export const MAX_FONT_SCALE = 2;

const WIDE_LAYOUT_MIN_WIDTH = 768;

export const centeredColumnStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

/** Returns the factor by which the system setting scales `AppText`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
