import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { promisify } from 'node:util';

import pg from 'pg';
import WebSocket from 'ws';

import type { FileUploader } from '@/services/api/fileUploader';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import type { FileStore } from '@/services/files/fileStore';
import { createMemoryFileStore } from '@/testing/memoryFileStore';
import { createMemoryTokenStore } from '@/testing/memoryTokenStore';

import { startTestServer } from '../../dev/server/startTestServer';
import type { Backend } from './backend';

const executeFile = promisify(execFile);

// Node 20 has no WebSocket client.
Object.assign(globalThis, { WebSocket });
// For a URL without a user name, pg reads $USER where the server and libpq ask the system.
pg.defaults.user = userInfo().username;

export function createFetchUploader(fileStore: FileStore): FileUploader {
  return {
    async uploadFile({ url, method, headers, fieldName, mimeType, path, signal }) {
      const body = new FormData();
      body.append(fieldName, new Blob([await fileStore.readFile(path)], { type: mimeType }));
      const response = await fetch(url, { method, headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
}

/** Starts a Go server on its own database, reached through the app's HTTP client. */
export async function startGoBackend() {
  const server = await startTestServer();
  const database = new pg.Pool({ connectionString: server.databaseUrl, max: 1 });
  const tokenStore = createMemoryTokenStore();

  const backend: Backend = {
    async createUser(plan) {
      const { user, ...tokens } = await server.signIn(`${randomUUID()}@stowmap.test`, plan);
      await tokenStore.setTokens(user.id, tokens);
      return user;
    },
    getAccountApi(userId, { fileStore } = { fileStore: createMemoryFileStore() }) {
      const fileUploader = createFetchUploader(fileStore);
      const { baseUrl } = server;
      return createHttpApiClient({ baseUrl, tokenStore, fileUploader }).getAccountApi(userId);
    },
    setPlan: (user, plan) => server.setPlan(user.email, plan),
    async purgeDeletedRecords(user) {
      // Advancing the server's clock would also purge the accounts of concurrent tests.
      const { rowCount } = await database.query(
        `UPDATE records SET deleted_at = deleted_at - interval '31 days'
         WHERE owner_id = $1 AND deleted_at IS NOT NULL`,
        [user.id],
      );
      if (rowCount) await server.runPurge();
    },
    async dispose() {
      await database.end();
      await server.dispose();
    },
  };

  /** Returns a function that restores the dump the way an operator does. */
  async function dumpDatabase() {
    const { databaseUrl } = server;
    const { stdout: dump } = await executeFile('pg_dump', ['--clean', '--no-owner', databaseUrl]);
    return async () => {
      await server.stop();
      const restore = executeFile('psql', ['--no-psqlrc', '--set=ON_ERROR_STOP=1', databaseUrl]);
      restore.child.stdin?.end(dump);
      await restore;
      await server.restart();
      await server.rotateEpoch();
    };
  }

  return { ...backend, server, tokenStore, dumpDatabase };
}

export type GoBackend = Awaited<ReturnType<typeof startGoBackend>>;
