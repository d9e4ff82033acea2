import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditLayoutScreen, type LayoutEditorParams } from '@/ui/layoutEditor/EditLayoutScreen';

export default function EditLayoutRoute(): ReactElement {
  const { id, areaId, action } = useLocalSearchParams<{ id: string } & LayoutEditorParams>();
  return <EditLayoutScreen unitId={id} areaId={areaId} action={action} />;
}
