import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeviceBackupScreen } from '@/ui/deviceBackups/DeviceBackupScreen';

export default function DeviceBackupRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeviceBackupScreen backupId={id} />;
}
