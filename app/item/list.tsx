import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ListEntryScreen } from '@/ui/bulk/ListEntryScreen';

export default function ListEntryRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <ListEntryScreen parentId={parentId} />;
}
