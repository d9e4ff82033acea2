import { AREA_COLORS } from '../records';
import type { Floor } from './floor';

export const DEFAULT_FLOOR: Floor = { widthFt: 10, lengthFt: 10, gridFt: 1, doorSide: 'bottom' };

/** The first of the palette's colours that occurs least often in `usedColors`. */
export function pickAreaColor(usedColors: readonly string[]): string {
  const countUses = (color: string): number => usedColors.filter((used) => used === color).length;
  return AREA_COLORS.reduce((best, color) => (countUses(color) < countUses(best) ? color : best));
}
