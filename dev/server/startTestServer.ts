import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startSmtpServer } from '../smtp/startSmtpServer';
import { DevServer } from './DevServer';
import { dropServerData } from './serverProcess';

/**
 * Starts a Go server with its own database, photo directory, Redis namespace, SMTP server and
 * ephemeral ports. `dispose` removes them all.
 */
export async function startTestServer(): Promise<DevServer> {
  const databaseName = `stowmap_test_${randomBytes(12).toString('hex')}`;
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'stowmap-photos-'));
  const smtpServer = await startSmtpServer();

  async function releaseResources(): Promise<void> {
    await Promise.all([
      smtpServer.close(),
      rm(photoDirectory, { recursive: true, force: true }),
      dropServerData(databaseName),
    ]);
  }

  try {
    return await DevServer.start({
      databaseName,
      photoDirectory,
      host: '127.0.0.1',
      port: 0,
      smtpServer,
      releaseResources,
    });
  } catch (startupError) {
    // The cause of the start-up error can also fail the cleanup, and is the one to report.
    await Promise.allSettled([releaseResources()]);
    throw startupError;
  }
}
