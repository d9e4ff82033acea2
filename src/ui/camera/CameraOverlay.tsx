import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/ui/components';
import { darkColors, radii, spacing } from '@/ui/theme';

/** The four rounded corners of a 100 × 100 square. */
const RETICLE_PATH =
  'M2 20V9a7 7 0 0 1 7-7h11M80 2h11a7 7 0 0 1 7 7v11M98 80v11a7 7 0 0 1-7 7H80M20 98H9a7 7 0 0 1-7-7V80';

interface CameraOverlayProps {
  hasReticle: boolean;
  hint: string | undefined;
}

export function CameraOverlay({ hasReticle, hint }: CameraOverlayProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {hasReticle && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.center]}>
          <View style={styles.reticle}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100">
              <Path
                d={RETICLE_PATH}
                fill="none"
                stroke={darkColors.textPrimary}
                strokeWidth={2}
                strokeLinecap="round"
              />
            </Svg>
          </View>
        </View>
      )}
      {hint !== undefined && (
        <View style={styles.hint}>
          <AppText variant="secondary" color="textPrimary" style={styles.hintText}>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', padding: spacing.md },
  center: { alignItems: 'center', justifyContent: 'center' },
  reticle: { width: '70%', height: '50%', maxHeight: 260 },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: darkColors.surface,
  },
  hintText: { textAlign: 'center' },
});
