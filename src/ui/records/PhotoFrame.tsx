import type { ReactElement } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, useTheme } from '@/ui/theme';

interface PhotoFrameProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Shows a spinner in place of `children`. */
  isLoading?: boolean;
}

/** The decorative box around a photo or its placeholder icon. `style` sets its size. */
export function PhotoFrame({ isLoading = false, style, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {isLoading ? <ActivityIndicator color={colors.textSecondary} /> : children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
