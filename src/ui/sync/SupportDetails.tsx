import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';
import { syncText } from '@/i18n/sync';
import type { SyncState } from '@/services/sync';
import { AppText, Icon, ListRow, RowGroup } from '@/ui/components';

export function SupportDetails({ state }: { state: SyncState }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { account } = useSession();
  const details = [
    { label: syncText.status, value: state.status },
    { label: syncText.errorCode, value: state.lastError?.code ?? syncText.noError },
    { label: syncText.errorTime, value: state.lastError?.at },
    { label: syncText.errorMessage, value: state.lastError?.message },
    { label: syncText.accountId, value: account?.id },
  ].filter(({ value }) => value !== undefined);

  return (
    <RowGroup>
      <ListRow
        title={syncText.supportDetails}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        details.map(({ label, value }) => (
          <ListRow key={label} caption={label} title={<AppText selectable>{value}</AppText>} />
        ))}
    </RowGroup>
  );
}
