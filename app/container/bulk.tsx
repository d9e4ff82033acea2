import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BulkContainersScreen } from '@/ui/bulk/BulkContainersScreen';

export default function BulkContainersRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <BulkContainersScreen parentId={parentId} />;
}
