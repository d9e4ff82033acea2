import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { Icon } from '@/ui/components';

interface FullPhotoProps {
  photoId: string;
  label: string;
  viewport: { width: number; height: number };
  isCurrent: boolean;
}

/** One page of the viewer. It has the image's exact size, which bounds panning while zoomed. */
export function FullPhoto({ photoId, label, viewport, isCurrent }: FullPhotoProps): ReactElement {
  const uri = usePhotoUri(photoId, 'full');
  const [aspectRatio, setAspectRatio] = useState<number>();
  if (uri === undefined) return <Icon icon={ImageOff} size={64} color="textSecondary" />;

  const { width, height } = aspectRatio ? fitContainer(aspectRatio, viewport) : viewport;
  return (
    <View aria-hidden={!isCurrent}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        allowDownscaling={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ width, height }}
      />
    </View>
  );
}
