import { useState, type ReactElement } from 'react';

import { MAX_PRINTER_OFFSET_MM } from '@/core/labels/sheetLayout';
import { usePreferences } from '@/hooks/usePreferences';
import { commonText } from '@/i18n/common';
import { labelsText } from '@/i18n/labels';
import { AppText, Button, ListRow, RowGroup, Sheet, Stepper } from '@/ui/components';
import { showError } from '@/ui/feedback';

const OFFSET_STEP_MM = 0.5;
const AXES = ['x', 'y'] as const;

export function PrinterOffsetRow(): ReactElement {
  const { printerOffsetMm, savePreferences } = usePreferences();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const closeEditor = (): void => setIsEditorOpen(false);

  function saveOffset(axis: 'x' | 'y', lengthMm: number): void {
    savePreferences({ printerOffsetMm: { ...printerOffsetMm, [axis]: lengthMm } }).catch(showError);
  }

  return (
    <>
      <ListRow
        title={labelsText.printerOffset}
        subtitle={labelsText.describeOffset(printerOffsetMm)}
        hasChevron
        onPress={() => setIsEditorOpen(true)}
      />
      <Sheet isVisible={isEditorOpen} title={labelsText.printerOffset} onClose={closeEditor}>
        <AppText color="textSecondary">{labelsText.offsetHint}</AppText>
        <RowGroup>
          {AXES.map((axis) => (
            <ListRow
              key={axis}
              title={labelsText.offsetAxes[axis]}
              trailing={
                <Stepper
                  label={labelsText.offsetAxes[axis]}
                  value={printerOffsetMm[axis]}
                  min={-MAX_PRINTER_OFFSET_MM}
                  max={MAX_PRINTER_OFFSET_MM}
                  step={OFFSET_STEP_MM}
                  formatValue={labelsText.millimetres}
                  onChange={(lengthMm) => saveOffset(axis, lengthMm)}
                />
              }
            />
          ))}
        </RowGroup>
        <Button label={commonText.done} onPress={closeEditor} />
      </Sheet>
    </>
  );
}
