import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RapidCaptureScreen } from '@/ui/capture/RapidCaptureScreen';

export default function RapidCaptureRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <RapidCaptureScreen parentId={parentId} />;
}
