import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { Icon, type IconComponent } from '@/ui/components';

import { PhotoFrame } from './PhotoFrame';

const ICON_SIZE_RATIO = 0.44;

interface PhotoThumbnailProps {
  photoId: string | undefined;
  size?: number;
  /** Shown while this device has no file for `photoId`. */
  placeholderIcon?: IconComponent;
}

/** Memoized because every mounted row reads its photo again after each commit. */
export const PhotoThumbnail = memo(function PhotoThumbnail({
  photoId,
  size = 56,
  placeholderIcon = ImageIcon,
}: PhotoThumbnailProps): ReactElement {
  const uri = usePhotoUri(photoId, 'thumbnail');
  return (
    <PhotoFrame style={{ width: size, height: size }}>
      {uri === undefined ? (
        <Icon
          icon={placeholderIcon}
          size={Math.round(size * ICON_SIZE_RATIO)}
          color="textSecondary"
        />
      ) : (
        <Image source={{ uri }} recyclingKey={photoId} style={StyleSheet.absoluteFill} />
      )}
    </PhotoFrame>
  );
});
