import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewerScreen } from '@/ui/photos/PhotoViewerScreen';

export default function PhotoViewerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoViewerScreen photoId={id} />;
}
