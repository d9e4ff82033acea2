import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { UnitMapScreen } from '@/ui/unitMap/UnitMapScreen';

export default function UnitRoute(): ReactElement {
  const { id, highlightId } = useLocalSearchParams<{ id: string; highlightId?: string }>();
  return <UnitMapScreen unitId={id} highlightId={highlightId} />;
}
