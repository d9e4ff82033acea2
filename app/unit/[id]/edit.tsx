import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditUnitScreen } from '@/ui/units/EditUnitScreen';

export default function EditUnitRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditUnitScreen unitId={id} />;
}
