import { useQueryClient } from '@tanstack/react-query';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { historyText } from '@/i18n/history';
import { showToast } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

const ACCOUNT_QUERY_KEY = ['account'];

interface HistorySetting {
  /** Undefined until the server has answered. */
  isEnabled: boolean | undefined;
  hasLoadFailed: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

export function useHistorySetting(): HistorySetting {
  const { api } = useAccountServices();
  const queryClient = useQueryClient();
  const accountQuery = useLiveQuery(ACCOUNT_QUERY_KEY, () => api.getAccount());

  const update = useAsyncAction(async (historyEnabled: boolean) => {
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, await api.updateAccount({ historyEnabled }));
    if (historyEnabled) showToast({ message: historyText.started });
  });

  return {
    isEnabled: accountQuery.data?.historyEnabled,
    hasLoadFailed: accountQuery.isError,
    setEnabled: update.run,
  };
}
