import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExportScreen } from '@/ui/export/ExportScreen';

export default function ExportRoute(): ReactElement {
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  return <ExportScreen initialUnitId={unitId} />;
}
