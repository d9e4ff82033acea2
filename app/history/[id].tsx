import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryEntryScreen } from '@/ui/history/HistoryEntryScreen';

export default function HistoryEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HistoryEntryScreen entryId={id} />;
}
