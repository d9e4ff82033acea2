import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface StubResponse {
  status: number;
  /** A string is sent as HTML, anything else as JSON. */
  body?: unknown;
}

/** Serves `respond` on an ephemeral loopback port. */
export async function startHttpServer(
  respond: (request: IncomingMessage) => StubResponse | Promise<StubResponse>,
) {
  const server = createServer(async (request, response) => {
    await once(request.resume(), 'end');
    const { status, body } = await respond(request);
    const isHtml = typeof body === 'string';
    response.writeHead(status, { 'Content-Type': isHtml ? 'text/html' : 'application/json' });
    response.end(isHtml ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
