import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryScreen } from '@/ui/history/HistoryScreen';

export default function HistoryRoute(): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId?: string }>();
  return <HistoryScreen recordId={recordId} />;
}
