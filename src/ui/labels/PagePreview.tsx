import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { SheetFormat } from '@/core/labels/sheetFormats';
import {
  listSlotPositions,
  type PositionedLabel,
  type SlotPosition,
} from '@/core/labels/sheetLayout';
import { PAPER_SIZES } from '@/core/paperSizes';
import { lightColors, radii } from '@/ui/theme';

import { LabelPreview } from './LabelPreview';

interface PagePreviewProps {
  format: SheetFormat;
  labels: readonly PositionedLabel[];
  /** Number of slots at the start of the page that are drawn as used. */
  skippedCount: number;
  width: number;
  onPressSlot?: (slotIndex: number) => void;
}

/** One page, white in both themes. The controls around it give its content to a screen reader. */
export function PagePreview({
  format,
  labels,
  skippedCount,
  width,
  onPressSlot,
}: PagePreviewProps): ReactElement {
  const { widthPt, heightPt } = PAPER_SIZES[format.paperName];
  const { labelSize } = format;
  const scale = width / widthPt;
  const getFrame = ({ x, y }: SlotPosition): ViewStyle => ({
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: labelSize.width * scale,
    height: labelSize.height * scale,
  });

  return (
    <View aria-hidden style={[styles.page, { width, height: heightPt * scale }]}>
      {labels.map((label) => (
        <View key={label.container.id} style={getFrame(label)}>
          <LabelPreview container={label.container} labelSize={labelSize} scale={scale} />
        </View>
      ))}
      {listSlotPositions(format).map((position, slotIndex) => (
        <Pressable
          key={slotIndex}
          testID="label-slot"
          tabIndex={-1}
          disabled={!onPressSlot}
          onPress={() => onPressSlot?.(slotIndex)}
          style={({ pressed }) => [
            getFrame(position),
            format.hasCutLines ? styles.cutLines : styles.slot,
            (pressed || slotIndex < skippedCount) && styles.usedSlot,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden', borderRadius: radii.label, backgroundColor: lightColors.surface },
  slot: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: lightColors.border,
    borderRadius: radii.label,
  },
  cutLines: {
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: lightColors.border,
    borderStyle: 'dashed',
  },
  usedSlot: { backgroundColor: lightColors.background },
});
