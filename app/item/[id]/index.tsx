import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemDetailScreen } from '@/ui/items/ItemDetailScreen';

export default function ItemDetailRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemDetailScreen itemId={id} />;
}
