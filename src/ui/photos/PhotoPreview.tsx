import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { Icon, PressableOpacity, type Action, type IconComponent } from '@/ui/components';
import { PhotoFrame } from '@/ui/records';

/** Leaves room for a text field between the preview and the keyboard. */
const WINDOW_HEIGHT_RATIO = 0.25;
const BACKDROP_BLUR_RADIUS = 20;

interface PhotoPreviewProps extends Action {
  photoId: string | undefined;
  placeholderIcon: IconComponent;
  isLoading?: boolean;
}

/** The large photo at the top of a form, uncropped, on a blurred copy that fills the frame. */
export function PhotoPreview({
  photoId,
  placeholderIcon,
  isLoading = false,
  label,
  onPress,
}: PhotoPreviewProps): ReactElement {
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const uri = usePhotoUri(photoId, 'full');
  const backdropUri = usePhotoUri(photoId, 'thumbnail');
  return (
    <PressableOpacity aria-label={label} aria-busy={isLoading} onPress={onPress}>
      <PhotoFrame isLoading={isLoading} style={{ height }}>
        {uri === undefined ? (
          <Icon icon={placeholderIcon} size={48} color="textSecondary" />
        ) : (
          <>
            <Image
              source={{ uri: backdropUri }}
              blurRadius={BACKDROP_BLUR_RADIUS}
              style={styles.backdrop}
            />
            <Image source={{ uri }} contentFit="contain" style={StyleSheet.absoluteFill} />
          </>
        )}
      </PhotoFrame>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.5 },
});
