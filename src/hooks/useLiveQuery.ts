import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountServices } from './useAccountServices';
import { useServices } from './useServices';

/**
 * Loads account data that is not part of record sync, and loads it again when the server reports a
 * change to the account, the network returns or the app comes to the foreground.
 */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  queryFn: () => Promise<Data>,
): UseQueryResult<Data> {
  const { sync } = useAccountServices();
  const { deviceEvents } = useServices();
  const query = useQuery({ queryKey, queryFn });
  const { refetch } = query;

  useEffect(() => {
    const refetchIf = (condition: boolean): void => {
      if (condition) void refetch();
    };
    const subscriptions = [
      sync.subscribeToUpdates((message) => refetchIf(message.unitId === undefined)),
      deviceEvents.subscribeToNetwork(refetchIf),
      deviceEvents.subscribeToForeground(refetchIf),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [sync, deviceEvents, refetch]);

  return query;
}
