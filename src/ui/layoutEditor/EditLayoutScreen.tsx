import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { Unit } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { usePreferences } from '@/hooks/usePreferences';
import { useRepositories } from '@/hooks/useRepositories';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { commonText } from '@/i18n/common';
import { layoutEditorText, mapText } from '@/i18n/map';
import { formatSize } from '@/i18n/measurement';
import { BottomBar, Button, IconButton, Screen } from '@/ui/components';
import { showUndoToast } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { useDiscardGuard } from '@/ui/hooks/useDiscardGuard';
import { LayoutProblemBanner } from '@/ui/map/LayoutProblemBanner';
import { MapCanvas } from '@/ui/map/MapCanvas';
import { useInvalidAreaIds } from '@/ui/map/useInvalidAreaIds';
import { useMapViewport } from '@/ui/map/useMapViewport';
import { MissingRecordScreen, ViewOnlyScreen } from '@/ui/records';

import { AreaFormSheet } from './AreaFormSheet';
import { SelectedAreaCard } from './SelectedAreaCard';
import { SelectionOverlay } from './SelectionOverlay';
import { useAreaDrag } from './useAreaDrag';
import { useLayoutEditor } from './useLayoutEditor';

/** What the editor does when it opens. */
export type LayoutEditorParams = {
  /** Opens the form of this area. */
  areaId?: string;
  action?: 'add' | 'fix';
};

export function EditLayoutScreen({
  unitId,
  ...params
}: LayoutEditorParams & { unitId: string }): ReactElement {
  const unit = useInventory().getRecordOfType('unit', unitId);
  const { canEdit } = useUnitAccess(unitId);
  if (!unit) return <MissingRecordScreen />;
  return canEdit ? <LayoutEditor unit={unit} {...params} /> : <ViewOnlyScreen />;
}

function LayoutEditor({ unit, areaId, action }: LayoutEditorParams & { unit: Unit }): ReactElement {
  const repositories = useRepositories();
  const { lengthUnit } = usePreferences();
  const editor = useLayoutEditor(unit);
  const { draft, areas, isDirty, selectedAreaId, formArea } = editor;
  const { closeWithoutAsking } = useDiscardGuard(isDirty);
  const invalidAreaIds = useInvalidAreaIds(unit, areas);
  const mapViewport = useMapViewport(unit, editor.focusedBounds);
  const areaDrag = useAreaDrag({
    mapViewport,
    areas,
    selectedAreaId,
    onDragStart: editor.selectArea,
    onDrop: editor.setAreaBounds,
  });

  const applyParams = useEffectEvent(() => {
    const area = areas.find(({ id }) => id === areaId);
    if (area) {
      editor.revealArea(area);
      editor.setFormArea(area);
    }
    if (action === 'add') editor.openNewAreaForm();
    if (action === 'fix' && invalidAreaIds.size > 0) editor.repairLayout();
  });
  useEffect(() => applyParams(), []);

  const saveLayout = useAsyncAction(async () => {
    if (isDirty) {
      const changes = Object.values(draft.changes);
      const undo = await repositories.areas.saveAreas(unit.id, changes, draft.deletions);
      showUndoToast(layoutEditorText.saved, undo);
    }
    await closeWithoutAsking();
  });

  const mapAreas = areas.map((area) => ({
    ...area,
    detail: formatSize(area.bounds.w, area.bounds.h, lengthUnit),
    isInvalid: invalidAreaIds.has(area.id),
  }));
  const selectedArea = mapAreas.find(({ id }) => id === selectedAreaId);

  return (
    <Screen
      header="cancel"
      layout="fullWidth"
      title={mapText.editLayout}
      actions={
        <IconButton
          icon={Undo2}
          label={commonText.undo}
          isDisabled={!isDirty}
          onPress={editor.undoStep}
        />
      }
      footer={
        <BottomBar>
          <Button
            variant="secondary"
            icon={Plus}
            label={mapText.addArea}
            onPress={editor.openNewAreaForm}
          />
          <Button
            label={commonText.done}
            isLoading={saveLayout.isRunning}
            onPress={saveLayout.run}
          />
        </BottomBar>
      }
    >
      <LayoutProblemBanner invalidAreaCount={invalidAreaIds.size} onFix={editor.repairLayout} />
      <MapCanvas
        hasSelectionOverlay
        mapViewport={mapViewport}
        areaDrag={areaDrag}
        areas={mapAreas}
        selectedAreaId={selectedAreaId}
        onSelectArea={editor.selectArea}
      >
        {selectedArea && (
          <SelectionOverlay
            key={selectedArea.id}
            area={selectedArea}
            mapViewport={mapViewport}
            preview={areaDrag.preview}
          />
        )}
      </MapCanvas>
      <SelectedAreaCard
        areas={mapAreas}
        selectedArea={selectedArea}
        gridFt={unit.gridFt}
        onChoose={editor.revealArea}
        onEdit={editor.setFormArea}
      />
      {formArea && (
        <AreaFormSheet
          floor={unit}
          area={formArea}
          areas={areas}
          onSubmit={editor.submitArea}
          onDelete={() => editor.confirmAndDeleteArea(formArea.id)}
          onClose={() => editor.setFormArea(undefined)}
        />
      )}
    </Screen>
  );
}
