import { useMemo } from 'react';

import type { PlacedArea } from '@/core/layout/floor';
import { findLayoutProblems, type UnitSize } from '@/core/layoutRules';

/** The areas that overlap or lie outside the unit, which only a merge of two layouts causes. */
export function useInvalidAreaIds(
  { widthFt, lengthFt }: UnitSize,
  areas: readonly PlacedArea[],
): ReadonlySet<string> {
  return useMemo(
    () => new Set(findLayoutProblems({ widthFt, lengthFt }, areas).map(({ areaId }) => areaId)),
    [widthFt, lengthFt, areas],
  );
}
