import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewContainerScreen } from '@/ui/containers/NewContainerScreen';

export default function NewContainerRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <NewContainerScreen parentId={parentId} />;
}
