import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuickAddScreen } from '@/ui/items/QuickAddScreen';

export default function QuickAddRoute(): ReactElement {
  const { parentId } = useLocalSearchParams<{ parentId?: string }>();
  return <QuickAddScreen parentId={parentId} />;
}
