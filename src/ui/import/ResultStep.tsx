import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';

import type { FileFormat } from '@/core/fileNames';
import type { InventoryRecord } from '@/core/records';
import { commonText } from '@/i18n/common';
import { importResultText, importText } from '@/i18n/import';
import { Banner, BottomBar, Button, EmptyState, Screen } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

interface ResultStepProps {
  format: FileFormat;
  records: readonly InventoryRecord[];
}

export function ResultStep({ format, records }: ResultStepProps): ReactElement {
  const containerIds = records.filter(({ type }) => type === 'container').map(({ id }) => id);
  const needsLabels = containerIds.length > 0;

  const footer = (
    <BottomBar>
      <Button
        variant={needsLabels ? 'secondary' : 'primary'}
        label={commonText.done}
        onPress={() => router.dismissTo(routes.units())}
      />
      {needsLabels && (
        <Button
          label={importResultText.printLabels}
          onPress={() => router.navigate(routes.labels(containerIds))}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen title={importText.title} footer={footer}>
      <EmptyState
        icon={Check}
        title={importResultText.titles[format]}
        message={importResultText.added(records)}
      />
      {needsLabels && (
        <Banner
          icon={QrCode}
          title={importResultText.labelsTitle}
          message={importResultText.labels[format]}
        />
      )}
    </Screen>
  );
}
