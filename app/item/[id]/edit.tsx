import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ItemEditorScreen } from '@/ui/items/ItemEditorScreen';

export default function ItemEditorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ItemEditorScreen itemId={id} />;
}
