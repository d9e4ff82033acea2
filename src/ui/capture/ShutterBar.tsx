import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useInventory } from '@/hooks/useInventory';
import { captureText } from '@/i18n/capture';
import { commonText } from '@/i18n/common';
import { Button, LiveText, PressableOpacity } from '@/ui/components';
import { PhotoThumbnail } from '@/ui/records';
import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_TARGET, radii, spacing } from '@/ui/theme';

const SHUTTER_SIZE = 76;

interface ShutterBarProps {
  itemIds: readonly string[];
  canTakeShot: boolean;
  isTakingShot: boolean;
  onTakeShot: () => void;
  onDone: () => void;
}

export function ShutterBar({
  itemIds,
  canTakeShot,
  isTakingShot,
  onTakeShot,
  onDone,
}: ShutterBarProps): ReactElement {
  const styles = useStyles();
  const [lastPhoto] = useInventory().listChildren(itemIds.at(-1) ?? '', 'photo');
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
        <PhotoThumbnail photoId={lastPhoto?.id} size={MIN_TOUCH_TARGET} />
        <LiveText variant="caption">{captureText.addedCount(itemIds.length)}</LiveText>
      </View>
      <PressableOpacity
        aria-label={captureText.takePhoto}
        disabled={!canTakeShot}
        onPress={onTakeShot}
        style={[styles.shutterRing, !canTakeShot && styles.disabled]}
      >
        <View style={styles.shutter} />
      </PressableOpacity>
      <View style={styles.end}>
        <Button
          variant="secondary"
          label={commonText.done}
          isDisabled={isTakingShot}
          onPress={onDone}
          style={styles.done}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  start: { flex: 1, gap: spacing.xs },
  end: { flex: 1, alignItems: 'flex-end' },
  done: { minWidth: 88 },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  shutter: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
