import type { SyncApi } from '@/services/api/apiClient';
import type { UpdateMessage } from '@/services/api/apiTypes';
import type { Unsubscribe } from '@/services/device/deviceServices';

import { getBackoffDelayMs } from '../backoff';
import type { SyncTrigger } from './syncScheduler';

/**
 * Keeps a WebSocket open. Connecting counts as a message, since some may have been missed.
 * Each of `reconnectTriggers` replaces the socket at once: a suspension or a new network ends it
 * silently, and the backoff can last minutes after an outage has ended.
 */
export function createLiveUpdateTrigger(
  api: SyncApi,
  reconnectTriggers: readonly SyncTrigger[],
  onMessage: (message: UpdateMessage) => void,
): SyncTrigger {
  return (onTrigger) => {
    let failureCount = 0;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let closeSocket: Unsubscribe;

    function handleMessage(message: UpdateMessage): void {
      onTrigger();
      onMessage(message);
    }

    function connect(): void {
      closeSocket = api.connectToUpdates({
        onOpen() {
          failureCount = 0;
          handleMessage({});
        },
        onMessage: handleMessage,
        onClose() {
          failureCount += 1;
          reconnectTimer = setTimeout(connect, getBackoffDelayMs(failureCount));
        },
      });
    }

    function disconnect(): void {
      clearTimeout(reconnectTimer);
      closeSocket();
    }

    function reconnect(): void {
      disconnect();
      connect();
    }

    connect();
    const subscriptions = reconnectTriggers.map((subscribe) => subscribe(reconnect));
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      disconnect();
    };
  };
}
