import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ScanToPlaceScreen } from '@/ui/scan/ScanToPlaceScreen';

export default function ScanToPlaceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ScanToPlaceScreen areaId={id} />;
}
