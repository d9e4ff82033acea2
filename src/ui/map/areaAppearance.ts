import { interpolateColor } from 'react-native-reanimated';

import type { Colors } from '@/ui/theme';

export type AreaEmphasis = 'normal' | 'dimmed' | 'selected';

interface AreaAppearance {
  fill: string;
  stroke: string;
  strokeWidth: number;
}

export const AREA_CORNER_RADIUS = 5;

/** An opaque mix, so the grid does not show through an area. */
export function tintSurface(colors: Colors, color: string, ratio: number): string {
  return interpolateColor(ratio, [0, 1], [colors.surface, color], 'RGB', { gamma: 1 });
}

export function getAreaAppearance(
  colors: Colors,
  color: string,
  emphasis: AreaEmphasis,
): AreaAppearance {
  switch (emphasis) {
    case 'normal':
      return { fill: tintSurface(colors, color, 0.26), stroke: color, strokeWidth: 1.25 };
    case 'dimmed':
      return {
        fill: tintSurface(colors, color, 0.13),
        stroke: tintSurface(colors, color, 0.45),
        strokeWidth: 1.25,
      };
    case 'selected':
      return { fill: tintSurface(colors, color, 0.42), stroke: colors.textPrimary, strokeWidth: 3 };
  }
}
