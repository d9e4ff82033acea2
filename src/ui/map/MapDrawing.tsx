import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLabelBounds, getPlanClip } from '@/core/layout/planGeometry';
import { toScreenBounds, type MapFrame, type Viewport } from '@/core/layout/viewport';
import { doBoundsOverlap } from '@/core/layoutRules';
import { mapText } from '@/i18n/map';

import { AreaLabel } from './AreaLabel';
import { toBoundsStyle } from './boundsStyle';
import { FloorPlan, type PlanArea } from './FloorPlan';
import { getInverseTransform } from './mapTransform';
import { WallCaptions } from './WallCaptions';

export interface MapArea extends PlanArea {
  name: string;
  detail: string;
}

export interface MapContent {
  areas: readonly MapArea[];
  selectedAreaId: string | undefined;
  /** Leaves the selected area for the caller to draw, and does not dim the others. */
  hasSelectionOverlay?: boolean;
  onSelectArea: (areaId: string | undefined) => void;
}

interface MapDrawingProps extends MapContent {
  frame: MapFrame;
  viewport: Viewport;
}

/** TalkBack's double tap. VoiceOver's arrives as `onAccessibilityTap`. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function describeMapArea({ isInvalid, detail }: MapArea): string {
  return isInvalid ? mapText.needsFixing : detail;
}

/**
 * Draws the map at `viewport`, inside the inverse of that viewport. The two change in one commit,
 * so a redraw never moves the map under its parent's live transform.
 */
export function MapDrawing({
  frame,
  viewport,
  areas,
  selectedAreaId,
  hasSelectionOverlay = false,
  onSelectArea,
}: MapDrawingProps): ReactElement {
  const clip = getPlanClip(frame, viewport);
  const isDrawn = ({ id }: MapArea): boolean => !hasSelectionOverlay || id !== selectedAreaId;
  const transform = getInverseTransform(viewport);

  // Touches reach the map's tap gesture. These views hold the labels and serve screen readers.
  const renderLabel = (area: MapArea): ReactElement | null => {
    const bounds = getLabelBounds(frame, toScreenBounds(viewport, area.bounds));
    if (!doBoundsOverlap(bounds, clip)) return null;
    const detail = describeMapArea(area);
    return (
      <View
        key={area.id}
        accessible
        role="radio"
        aria-label={`${area.name}, ${detail}`}
        aria-checked={area.id === selectedAreaId}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onSelectArea(area.id)}
        onAccessibilityTap={() => onSelectArea(area.id)}
        style={[styles.centered, toBoundsStyle(bounds)]}
      >
        {isDrawn(area) && (
          <AreaLabel name={area.name} detail={detail} width={bounds.w} height={bounds.h} />
        )}
      </View>
    );
  };

  return (
    <View style={[StyleSheet.absoluteFill, { transform, transformOrigin: 'left top' }]}>
      <View aria-hidden style={[styles.centered, toBoundsStyle(clip)]}>
        <FloorPlan
          floor={frame.floor}
          areas={areas.filter(isDrawn)}
          highlightedAreaId={selectedAreaId}
          viewport={viewport}
          clip={clip}
        />
      </View>
      <WallCaptions floor={frame.floor} viewport={viewport} />
      {areas.map(renderLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
