import Shrink from 'lucide-react-native/icons/shrink';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fitViewport, getMaxScale, getMinScale, zoomViewport } from '@/core/layout/viewport';
import { mapText } from '@/i18n/map';
import { IconButton } from '@/ui/components';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

import type { MapViewport } from './useMapViewport';

const ZOOM_STEP = 2;
/** A floor that fits only below this many points per foot needs zooming to be read. */
const MIN_LEGIBLE_SCALE = 12;

/** Hidden while the whole floor is in view and legible. */
export function ZoomControls({
  frame,
  liveViewport,
  drawnViewport,
  settleViewport,
}: MapViewport): ReactElement | null {
  const styles = useStyles();
  if (!drawnViewport) return null;

  const isZoomedIn = drawnViewport.scale > getMinScale(frame);
  if (!isZoomedIn && drawnViewport.scale >= MIN_LEGIBLE_SCALE) return null;

  const center = { x: frame.width / 2, y: frame.height / 2 };
  const zoomBy = (factor: number): void =>
    settleViewport(zoomViewport(frame, liveViewport.get(), factor, center));
  return (
    <View style={styles.controls}>
      {isZoomedIn && (
        <>
          <IconButton
            icon={Shrink}
            label={mapText.showWholeUnit}
            onPress={() => settleViewport(fitViewport(frame))}
          />
          <IconButton
            icon={ZoomOut}
            label={mapText.zoomOut}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
        </>
      )}
      <IconButton
        icon={ZoomIn}
        label={mapText.zoomIn}
        isDisabled={drawnViewport.scale >= getMaxScale(frame)}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
