import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { containerText } from '@/i18n/containers';
import { ActionRow, ListRow, RowGroup } from '@/ui/components';
import { listBulkEntryActions } from '@/ui/items/bulkEntryActions';

interface EmptyContainerCardProps {
  containerId: string;
  canEdit: boolean;
}

export function EmptyContainerCard({
  containerId,
  canEdit,
}: EmptyContainerCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        title={containerText.emptyTitle}
        subtitle={canEdit ? containerText.emptyMessage : containerText.emptyViewOnlyMessage}
      />
      {canEdit &&
        listBulkEntryActions(containerId, router.navigate).map((action) => (
          <ActionRow key={action.label} {...action} hasChevron />
        ))}
    </RowGroup>
  );
}
