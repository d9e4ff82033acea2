import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Area, Unit } from '@/core/records';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { summarizeAreaContents } from '@/i18n/map';
import { LayoutProblemBanner } from '@/ui/map/LayoutProblemBanner';
import { MapCanvas } from '@/ui/map/MapCanvas';
import { useInvalidAreaIds } from '@/ui/map/useInvalidAreaIds';
import { useMapViewport } from '@/ui/map/useMapViewport';
import { routes } from '@/ui/navigation/routes';

import type { AreaListState } from './useAreaList';

interface UnitMapProps {
  unit: Unit;
  areas: readonly Area[];
  list: AreaListState;
}

export function UnitMap({ unit, areas, list }: UnitMapProps): ReactElement {
  const { canEdit } = useUnitAccess(unit.id);
  const invalidAreaIds = useInvalidAreaIds(unit, areas);
  const mapViewport = useMapViewport(unit, list.focusedBounds);
  // The list's counts follow the tag filter, so the map shows where a tag's items are.
  const rowsByAreaId = new Map(
    list.rows.filter((row) => row.type === 'group').map((row) => [row.record.id, row]),
  );
  const openLayoutRepair = (): void =>
    router.navigate(routes.editLayout(unit.id, { action: 'fix' }));

  return (
    <>
      <LayoutProblemBanner
        invalidAreaCount={invalidAreaIds.size}
        onFix={canEdit ? openLayoutRepair : undefined}
      />
      <MapCanvas
        mapViewport={mapViewport}
        areas={areas.map((area) => ({
          ...area,
          detail: summarizeAreaContents(rowsByAreaId.get(area.id)),
          isInvalid: invalidAreaIds.has(area.id),
        }))}
        selectedAreaId={list.activeLocation.area?.id}
        onSelectArea={list.selectMapArea}
      />
    </>
  );
}
