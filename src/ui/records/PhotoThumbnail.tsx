import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { Icon, type IconComponent } from '@/ui/components';
import { createThemedStyles, radii } from '@/ui/theme';

const ICON_SIZE_RATIO = 0.44;

interface PhotoThumbnailProps {
  photoId: string | undefined;
  size?: number;
  /** Shown while this device has no file for `photoId`. */
  placeholderIcon?: IconComponent;
}

export function PhotoThumbnail({
  photoId,
  size = 56,
  placeholderIcon = ImageIcon,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const uri = usePhotoUri(photoId, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri === undefined ? (
        <Icon
          icon={placeholderIcon}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color="textSecondary"
        />
      ) : (
        <Image source={{ uri }} recyclingKey={photoId} style={StyleSheet.absoluteFill} />
      )}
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
