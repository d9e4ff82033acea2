import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccountServices } from '@/hooks/useAccountServices';
import { RECORD_TYPE_NAMES } from '@/i18n/changes';
import { commonText } from '@/i18n/common';
import { unsyncedText } from '@/i18n/sync';
import type { UnsyncedChange } from '@/services/sync';
import { FieldValueList } from '@/ui/changes/FieldValueList';
import { getRecordTitle } from '@/ui/changes/RecordSummaryRow';
import { RestoreCopyButton } from '@/ui/changes/RestoreCopyButton';
import { AppText, Button, ButtonRow, Card } from '@/ui/components';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';

import { useUnsyncedActions } from './useUnsyncedActions';

export function UnsyncedChangeCard({ change }: { change: UnsyncedChange }): ReactElement {
  const { recordId, recordType, record } = change;
  const { unsynced } = useAccountServices().sync;
  const { retry, discard } = useUnsyncedActions([change]);

  return (
    <Card>
      <View>
        <AppText variant="caption">{unsyncedText.actions[change.action]}</AppText>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {record ? getRecordTitle(record) : RECORD_TYPE_NAMES[recordType]}
        </AppText>
        <AppText variant="secondary" color="danger">
          {unsyncedText.reasons[change.reason]}
        </AppText>
      </View>
      <FieldValueList
        recordType={recordType}
        values={change.values}
        contents={change.dependents}
        showsEmptyValues={change.action === 'edit'}
      />
      <ButtonRow>
        {change.canRetry && (
          <Button variant="secondary" label={commonText.retry} onPress={retry.run} />
        )}
        {change.reason === 'plan_limit' && <Button variant="secondary" {...SEE_PLANS_ACTION} />}
        {change.canSaveCopy && (
          <RestoreCopyButton
            variant="secondary"
            label={unsyncedText.saveCopy}
            source={{ type: recordType }}
            saveCopy={(parentId) => unsynced.saveCopy(recordId, parentId)}
          />
        )}
      </ButtonRow>
      <Button variant="danger" label={unsyncedText.discard} onPress={discard.run} />
    </Card>
  );
}
