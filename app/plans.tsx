import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlansScreen } from '@/ui/plans/PlansScreen';

export default function PlansRoute(): ReactElement {
  const { limit } = useLocalSearchParams<{ limit?: string }>();
  return <PlansScreen limitName={limit} />;
}
