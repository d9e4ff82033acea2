import type { ReactElement, ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { getFloorBounds, type Floor, type PlacedArea } from '@/core/layout/floor';
import {
  buildGridPath,
  buildOutlinePaths,
  clipBounds,
  insetBounds,
} from '@/core/layout/planGeometry';
import { toScreenBounds, type Viewport } from '@/core/layout/viewport';
import type { Bounds } from '@/core/records';
import { useTheme } from '@/ui/theme';

import { AREA_CORNER_RADIUS, getAreaAppearance, type AreaEmphasis } from './areaAppearance';

export interface PlanArea extends PlacedArea {
  color: string;
  isInvalid?: boolean;
}

interface FloorPlanProps {
  floor: Floor;
  areas: readonly PlanArea[];
  /** Emphasizes this area and dims the others. */
  highlightedAreaId?: string;
  viewport: Viewport;
  /** The screen rectangle to draw. It alone sets the size of the native view, at any zoom. */
  clip: Bounds;
  /** Omits the grid and thins the walls. */
  isThumbnail?: boolean;
  /** SVG elements in screen coordinates, drawn under the floor. */
  children?: ReactNode;
}

export function FloorPlan({
  floor,
  areas,
  highlightedAreaId,
  viewport,
  clip,
  isThumbnail = false,
  children,
}: FloorPlanProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, w, h } = clipBounds(toScreenBounds(viewport, getFloorBounds(floor)), clip);
  const { doorPath, wallPath } = buildOutlinePaths(floor, viewport);
  const outline = { fill: 'none', stroke: colors.textPrimary, strokeWidth: isThumbnail ? 1.5 : 3 };
  const highlightedArea = areas.find(({ id }) => id === highlightedAreaId);

  return (
    <Svg width={clip.w} height={clip.h} viewBox={`${clip.x} ${clip.y} ${clip.w} ${clip.h}`}>
      {children}
      <Rect x={x} y={y} width={w} height={h} fill={colors.surface} />
      {!isThumbnail && (
        <Path d={buildGridPath(floor, viewport, clip)} fill="none" stroke={colors.border} />
      )}
      {areas
        .filter((area) => area !== highlightedArea)
        .map((area) => (
          <AreaShape
            key={area.id}
            area={area}
            emphasis={highlightedArea ? 'dimmed' : 'normal'}
            viewport={viewport}
            clip={clip}
          />
        ))}
      <Path d={wallPath} {...outline} />
      <Path d={doorPath} {...outline} strokeDasharray={isThumbnail ? [3, 3] : [4, 4]} />
      {highlightedArea && (
        <AreaShape area={highlightedArea} emphasis="selected" viewport={viewport} clip={clip} />
      )}
    </Svg>
  );
}

interface AreaShapeProps extends Pick<FloorPlanProps, 'viewport' | 'clip'> {
  area: PlanArea;
  emphasis: AreaEmphasis;
}

/** Separates touching areas, in points. */
const AREA_INSET = 1.75;

function AreaShape({ area, emphasis, viewport, clip }: AreaShapeProps): ReactElement | null {
  const { colors } = useTheme();
  const visibleBounds = clipBounds(
    toScreenBounds(viewport, area.bounds),
    insetBounds(clip, -2 * AREA_CORNER_RADIUS),
  );
  const shorterSide = Math.min(visibleBounds.w, visibleBounds.h);
  if (shorterSide === 0) return null;

  const { x, y, w, h } = insetBounds(visibleBounds, Math.min(AREA_INSET, shorterSide / 8));
  const shape = { x, y, width: w, height: h, rx: Math.min(AREA_CORNER_RADIUS, shorterSide / 10) };
  return area.isInvalid ? (
    <Rect
      {...shape}
      fill={colors.danger}
      fillOpacity={0.18}
      stroke={colors.danger}
      strokeWidth={emphasis === 'selected' ? 4 : 2}
      strokeDasharray={[6, 4]}
    />
  ) : (
    <Rect {...shape} {...getAreaAppearance(colors, area.color, emphasis)} />
  );
}
