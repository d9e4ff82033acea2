import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContainerEditorScreen } from '@/ui/containers/ContainerEditorScreen';

export default function ContainerEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContainerEditorScreen containerId={id} />;
}
