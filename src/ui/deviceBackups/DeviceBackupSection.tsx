import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { useStoreDocument } from '@/hooks/useStoreDocument';
import { formatDateTime } from '@/i18n/dates';
import { deviceBackupText } from '@/i18n/deviceBackups';
import { deviceBackupsDocument } from '@/services/sync';
import { AppText, Card, ListRow, RowGroup, SectionHeading } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export function DeviceBackupSection(): ReactElement {
  const backups = useStoreDocument(deviceBackupsDocument);
  return (
    <>
      <SectionHeading title={deviceBackupText.sectionTitle} />
      {backups.length === 0 ? (
        <Card>
          <AppText variant="secondary">{deviceBackupText.empty}</AppText>
        </Card>
      ) : (
        <RowGroup>
          {backups.map((backup) => (
            <ListRow
              key={backup.id}
              icon={Archive}
              title={formatDateTime(backup.createdAt)}
              subtitle={deviceBackupText.summary(backup.recordCount)}
              hasChevron
              onPress={() => router.navigate(routes.deviceBackup(backup.id))}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
