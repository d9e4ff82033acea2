import { useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useServices } from '@/hooks/useServices';
import { useStoreDocument } from '@/hooks/useStoreDocument';
import { formatDateTime } from '@/i18n/dates';
import { deviceBackupText } from '@/i18n/deviceBackups';
import { deviceBackupsDocument, type BackedUpRecord, type DeviceBackup } from '@/services/sync';
import { CardList } from '@/ui/changes/CardList';
import { FieldValueList } from '@/ui/changes/FieldValueList';
import { QueryFallback } from '@/ui/changes/QueryFallback';
import { getRecordTitle } from '@/ui/changes/RecordSummaryRow';
import { RestoreCopyButton } from '@/ui/changes/RestoreCopyButton';
import { AppText, Button, Card, Screen } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';
import { goBack } from '@/ui/navigation/goBack';
import { MissingRecordScreen } from '@/ui/records';
import { AccountGuard } from '@/ui/sync/AccountGuard';

export function DeviceBackupScreen({ backupId }: { backupId: string }): ReactElement {
  const backup = useStoreDocument(deviceBackupsDocument).find(({ id }) => id === backupId);
  return (
    <AccountGuard title={deviceBackupText.title}>
      {backup ? <DeviceBackupContent backup={backup} /> : <MissingRecordScreen />}
    </AccountGuard>
  );
}

function DeviceBackupContent({ backup }: { backup: DeviceBackup }): ReactElement {
  const { backups } = useAccountServices().sync;
  const { dialogs } = useServices();
  // The key holds the whole summary, which changes when a revoked unit is scrubbed from the file.
  const query = useQuery({
    queryKey: ['deviceBackup', backup],
    queryFn: () => backups.readBackup(backup.id),
  });

  const deleteBackup = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: deviceBackupText.deleteTitle,
      message: deviceBackupText.deleteMessage,
      confirmLabel: deviceBackupText.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await backups.deleteBackup(backup.id);
  });

  return (
    <Screen title={deviceBackupText.title} layout="fixed">
      <CardList
        header={
          <AppText>{deviceBackupText.introduction(formatDateTime(backup.createdAt))}</AppText>
        }
        data={query.data}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <BackedUpRecordCard backupId={backup.id} {...item} />}
        ListEmptyComponent={
          query.data ? null : (
            <QueryFallback query={query} errorTitle={deviceBackupText.loadFailed} />
          )
        }
        ListFooterComponent={
          <Button
            variant="danger"
            icon={Trash}
            label={deviceBackupText.delete}
            onPress={deleteBackup.run}
          />
        }
      />
    </Screen>
  );
}

function BackedUpRecordCard({
  backupId,
  record,
  contents,
}: BackedUpRecord & { backupId: string }): ReactElement {
  const { backups } = useAccountServices().sync;
  return (
    <Card>
      <AppText role="heading" variant="heading" numberOfLines={2}>
        {getRecordTitle(record)}
      </AppText>
      <FieldValueList recordType={record.type} values={record} contents={contents} />
      <RestoreCopyButton
        variant="secondary"
        source={record}
        saveCopy={(parentId) => backups.restoreRecord(backupId, record.id, parentId)}
      />
    </Card>
  );
}
