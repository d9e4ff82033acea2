import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SHEET_FORMAT_IDS, type SheetFormatId } from '@/core/labels/sheetFormats';
import { labelsText, SHEET_FORMAT_TEXT } from '@/i18n/labels';
import { ListRow, RadioRow, Sheet } from '@/ui/components';

interface SheetFormatRowProps {
  formatId: SheetFormatId;
  onChange: (formatId: SheetFormatId) => void;
}

export function SheetFormatRow({ formatId, onChange }: SheetFormatRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectFormat(selectedId: SheetFormatId): void {
    setIsPickerOpen(false);
    if (selectedId !== formatId) onChange(selectedId);
  }

  return (
    <>
      <ListRow
        title={SHEET_FORMAT_TEXT[formatId].name}
        subtitle={SHEET_FORMAT_TEXT[formatId].description}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isVisible={isPickerOpen}
        title={labelsText.sheetFormat}
        layout="rows"
        onClose={() => setIsPickerOpen(false)}
      >
        <View role="radiogroup" aria-label={labelsText.sheetFormat}>
          {SHEET_FORMAT_IDS.map((id) => (
            <RadioRow
              key={id}
              title={SHEET_FORMAT_TEXT[id].name}
              subtitle={SHEET_FORMAT_TEXT[id].description}
              isSelected={id === formatId}
              onPress={() => selectFormat(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
