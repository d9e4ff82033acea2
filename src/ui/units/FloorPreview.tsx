import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Floor } from '@/core/layout/floor';
import { fitViewport, getViewBounds } from '@/core/layout/viewport';
import { unitEditorText } from '@/i18n/units';
import { AppText } from '@/ui/components';
import { FloorPlan } from '@/ui/map/FloorPlan';
import { MAP_PADDING } from '@/ui/map/useMapViewport';
import { WallCaptions } from '@/ui/map/WallCaptions';

const SIZE = { width: 288, height: 200 };

/** The empty floor as it is typed. A length of `floor` is NaN while its field is invalid. */
export function FloorPreview({ floor }: { floor: Floor }): ReactElement {
  if ([floor.widthFt, floor.lengthFt, floor.gridFt].some(Number.isNaN)) {
    return (
      <View style={[styles.preview, styles.placeholder]}>
        <AppText variant="secondary">{unitEditorText.noPreview}</AppText>
      </View>
    );
  }

  const viewport = fitViewport({ floor, ...SIZE, padding: MAP_PADDING });
  return (
    <View aria-hidden style={styles.preview}>
      <FloorPlan floor={floor} areas={[]} viewport={viewport} clip={getViewBounds(SIZE)} />
      <WallCaptions floor={floor} viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { ...SIZE, alignSelf: 'center', overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
