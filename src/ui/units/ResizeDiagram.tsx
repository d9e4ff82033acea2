import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect } from 'react-native-svg';

import { getFloorBounds, type Floor } from '@/core/layout/floor';
import { fitViewport, getViewBounds, toScreenBounds } from '@/core/layout/viewport';
import { usePreferences } from '@/hooks/usePreferences';
import { formatSize } from '@/i18n/measurement';
import { resizePreviewText } from '@/i18n/units';
import { AppText } from '@/ui/components';
import { FloorPlan, type PlanArea } from '@/ui/map/FloorPlan';
import { createThemedStyles, spacing, useTheme } from '@/ui/theme';

const SIZE = { width: 288, height: 260 };

interface ResizeDiagramProps {
  oldFloor: Floor;
  newFloor: Floor;
  scaledAreas: readonly PlanArea[];
}

/** The new floor with its scaled areas, over the old outline at the same scale. */
export function ResizeDiagram({
  oldFloor,
  newFloor,
  scaledAreas,
}: ResizeDiagramProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { lengthUnit } = usePreferences();
  const enclosingFloor = {
    ...newFloor,
    widthFt: Math.max(oldFloor.widthFt, newFloor.widthFt),
    lengthFt: Math.max(oldFloor.lengthFt, newFloor.lengthFt),
  };
  const frame = { floor: enclosingFloor, ...SIZE, padding: spacing.xs };
  const viewport = fitViewport(frame);
  const { x, y, w, h } = toScreenBounds(viewport, getFloorBounds(oldFloor));
  const describeSize = (floor: Floor): string =>
    formatSize(floor.widthFt, floor.lengthFt, lengthUnit);

  return (
    <View style={styles.diagram}>
      <View aria-hidden>
        <FloorPlan
          floor={newFloor}
          areas={scaledAreas}
          viewport={viewport}
          clip={getViewBounds(SIZE)}
        >
          <Rect
            x={x}
            y={y}
            width={w}
            height={h}
            fill={colors.surfaceMuted}
            stroke={colors.controlBorder}
            strokeWidth={1.5}
            strokeDasharray={[6, 5]}
          />
        </FloorPlan>
      </View>
      <View style={styles.legend}>
        <View style={styles.legendEntry}>
          <View style={[styles.outline, styles.oldOutline]} />
          <AppText variant="secondary">
            {resizePreviewText.oldOutline(describeSize(oldFloor))}
          </AppText>
        </View>
        <View style={styles.legendEntry}>
          <View style={styles.outline} />
          <AppText variant="label">{resizePreviewText.newOutline(describeSize(newFloor))}</AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  diagram: { alignItems: 'center', gap: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  outline: { width: 14, height: 14, borderWidth: 2, borderColor: colors.textPrimary },
  oldOutline: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.controlBorder },
}));
