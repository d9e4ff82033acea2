import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SharingScreen } from '@/ui/sharing/SharingScreen';

export default function SharingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SharingScreen unitId={id} />;
}
