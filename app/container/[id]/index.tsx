import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContainerDetailScreen } from '@/ui/containers/ContainerDetailScreen';

export default function ContainerDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContainerDetailScreen containerId={id} />;
}
