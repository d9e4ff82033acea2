import type { SyncApi } from '@/services/api/apiClient';
import type { UpdateMessage } from '@/services/api/apiTypes';
import type { Unsubscribe } from '@/services/device/deviceServices';

import { getBackoffDelayMs } from '../backoff';
import type { SyncTrigger } from './syncScheduler';

/** Keeps a WebSocket open. Connecting also triggers a sync, since messages may have been missed. */
export function createLiveUpdateTrigger(
  api: SyncApi,
  onMessage: (message: UpdateMessage) => void,
): SyncTrigger {
  return (onTrigger) => {
    let failureCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let disconnect: Unsubscribe;

    function connect(): void {
      disconnect = api.connectToUpdates({
        onOpen() {
          failureCount = 0;
          onTrigger();
        },
        onMessage(message) {
          onTrigger();
          onMessage(message);
        },
        onClose() {
          failureCount += 1;
          reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
        },
      });
    }

    connect();
    return () => {
      clearTimeout(reconnectTimer);
      disconnect();
    };
  };
}
