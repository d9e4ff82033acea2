import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { Icon, type Action, type IconComponent } from '@/ui/components';
import { createThemedStyles, PRESSED_OPACITY, radii, useTheme } from '@/ui/theme';

/** Leaves room for a text field between the preview and the keyboard. */
const WINDOW_HEIGHT_RATIO = 0.25;

interface PhotoPreviewProps extends Action {
  photoId: string | undefined;
  placeholderIcon: IconComponent;
  isLoading?: boolean;
}

/** The large photo at the top of a form. */
export function PhotoPreview({
  photoId,
  placeholderIcon,
  isLoading = false,
  label,
  onPress,
}: PhotoPreviewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const uri = usePhotoUri(photoId, 'full');

  function renderContent(): ReactElement {
    if (isLoading)
      return <ActivityIndicator aria-hidden size="large" color={colors.textSecondary} />;
    if (uri === undefined) return <Icon icon={placeholderIcon} size={48} color="textSecondary" />;
    return (
      <Image
        source={{ uri }}
        accessibilityLabel=""
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.frame, { height }, pressed && styles.pressed]}
    >
      {renderContent()}
    </Pressable>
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
  pressed: { opacity: PRESSED_OPACITY },
}));
