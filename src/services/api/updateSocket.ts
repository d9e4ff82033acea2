import type { Unsubscribe } from '@/services/device/deviceServices';

import type { UpdateHandlers } from './apiClient';
import type { UpdateMessage } from './apiTypes';

const SUBPROTOCOL = 'stowmap';

/** Offers the access token as a subprotocol, which keeps it out of URLs and access logs. */
export function openUpdateSocket(
  httpUrl: string,
  accessToken: Promise<string>,
  handlers: UpdateHandlers,
): Unsubscribe {
  let activeHandlers: UpdateHandlers | undefined = handlers;
  let socket: WebSocket | undefined;

  accessToken
    .then((token) => {
      if (!activeHandlers) return;
      socket = new WebSocket(httpUrl.replace(/^http/, 'ws'), [SUBPROTOCOL, token]);
      socket.onopen = () => activeHandlers?.onOpen();
      socket.onmessage = ({ data }) => activeHandlers?.onMessage(JSON.parse(data) as UpdateMessage);
      socket.onclose = () => activeHandlers?.onClose();
    })
    .catch(() => activeHandlers?.onClose());

  return () => {
    activeHandlers = undefined;
    socket?.close();
  };
}
