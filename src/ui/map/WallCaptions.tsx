import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFloorBounds, type Floor, type Point } from '@/core/layout/floor';
import { insetBounds } from '@/core/layout/planGeometry';
import { toScreenBounds, type Viewport } from '@/core/layout/viewport';
import type { DoorSide } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { mapText } from '@/i18n/map';
import { formatLength } from '@/i18n/measurement';
import { AppText } from '@/ui/components';

import { labelStyles, MAX_MAP_FONT_SCALE } from './AreaLabel';

const CAPTION_WIDTH = 120;
const CAPTION_HEIGHT = 26;

interface WallCaptionsProps {
  floor: Floor;
  viewport: Viewport;
}

/** Marks the door, and gives the width and the length on two other walls. */
export function WallCaptions({ floor, viewport }: WallCaptionsProps): ReactElement[] {
  const { lengthUnit } = usePreferences();
  const floorBounds = toScreenBounds(viewport, getFloorBounds(floor));
  const { x, y, w, h } = insetBounds(floorBounds, -CAPTION_HEIGHT / 2);
  const centers: Record<DoorSide, Point> = {
    top: { x: x + w / 2, y },
    bottom: { x: x + w / 2, y: y + h },
    left: { x, y: y + h / 2 },
    right: { x: x + w, y: y + h / 2 },
  };
  const captions: [DoorSide, string][] = [
    [floor.doorSide === 'top' ? 'bottom' : 'top', formatLength(floor.widthFt, lengthUnit)],
    [floor.doorSide === 'left' ? 'right' : 'left', formatLength(floor.lengthFt, lengthUnit)],
    [floor.doorSide, mapText.door],
  ];

  return captions.map(([side, text]) => (
    <View
      key={side}
      style={[
        styles.caption,
        { left: centers[side].x - CAPTION_WIDTH / 2, top: centers[side].y - CAPTION_HEIGHT / 2 },
        (side === 'left' || side === 'right') && labelStyles.rotated,
      ]}
    >
      <AppText variant="caption" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    width: CAPTION_WIDTH,
    height: CAPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
