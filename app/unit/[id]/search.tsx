import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SearchScreen } from '@/ui/search/SearchScreen';

export default function UnitSearchRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SearchScreen unitId={id} />;
}
