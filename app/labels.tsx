import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LabelsScreen } from '@/ui/labels/LabelsScreen';

export default function LabelsRoute(): ReactElement {
  const { recordIds } = useLocalSearchParams<{ recordIds?: string }>();
  return <LabelsScreen recordIds={recordIds?.split(',') ?? []} />;
}
