import { randomBytes } from 'node:crypto';

import type { Plan } from '@/core/plans';
import type { components } from '@/services/api/schema.gen';

import type { LocalSmtpServer, Mailbox } from '../smtp/startSmtpServer';
import { requestJson } from './requestJson';
import { spawnServerProcess, type ServerProcess } from './serverProcess';

export type Session = components['schemas']['Session'];

interface DevServerOptions {
  databaseName: string;
  photoDirectory: string;
  /** An empty host listens on every interface. */
  host: string;
  /** Port 0 selects an ephemeral port. */
  port: number;
  smtpServer: LocalSmtpServer;
  /** Called by `dispose` after the server has stopped. */
  releaseResources(): Promise<void>;
}

/** A running Go dev server and the control routes of server/dev. */
export class DevServer {
  readonly baseUrl: string;
  readonly databaseUrl: string;
  readonly photoDirectory: string;
  readonly mailbox: Mailbox;
  private clockOffsetMs = 0;

  private constructor(
    private readonly options: DevServerOptions,
    private readonly spawnProcess: (port: number) => Promise<ServerProcess>,
    private serverProcess: ServerProcess,
  ) {
    this.baseUrl = `http://127.0.0.1:${serverProcess.port}`;
    this.databaseUrl = serverProcess.databaseUrl;
    this.photoDirectory = options.photoDirectory;
    this.mailbox = options.smtpServer.mailbox;
  }

  /** Builds and starts the server, creating and migrating its database if needed. */
  static async start(options: DevServerOptions): Promise<DevServer> {
    const tokenSecret = randomBytes(32).toString('hex');
    const spawnProcess = (port: number): Promise<ServerProcess> =>
      spawnServerProcess(options.databaseName, {
        LISTEN_ADDRESS: `${options.host}:${port}`,
        PHOTO_DIRECTORY: options.photoDirectory,
        TOKEN_SECRET: tokenSecret,
        SMTP_HOST: '127.0.0.1',
        SMTP_PORT: String(options.smtpServer.port),
        SMTP_SECURITY: 'none',
        SMTP_USERNAME: '',
        SMTP_FROM: 'Stowmap <no-reply@stowmap.test>',
      });
    return new DevServer(options, spawnProcess, await spawnProcess(options.port));
  }

  /** Starts a session without mail, creating the account if needed. `email` must be lowercase. */
  async signIn(email: string, plan?: Plan): Promise<Session> {
    if (plan) {
      await this.setPlan(email, plan);
    }
    const refreshTokenBody = await this.runAction('start-session', { email });
    return requestJson(`${this.baseUrl}/auth/refresh`, { body: refreshTokenBody });
  }

  /** Sets the plan, creating the account if needed, and notifies connected devices. */
  async setPlan(email: string, plan: Plan): Promise<void> {
    await this.runAction('set-plan', { email, plan });
  }

  /** Advances the clock of records, history and purges for all accounts. Tokens are unaffected. */
  async advanceClock(milliseconds: number): Promise<void> {
    await this.runAction('advance-clock', { milliseconds });
    this.clockOffsetMs += milliseconds;
  }

  /** Runs the purge job and resolves once it has finished. */
  async runPurge(): Promise<void> {
    await this.runAction('run-purge', {});
  }

  async rotateEpoch(): Promise<void> {
    await this.runAction('rotate-epoch', {});
  }

  /** Shuts the process down gracefully and keeps its data. */
  stop(): Promise<void> {
    return this.serverProcess.terminate('SIGTERM');
  }

  /** Ends the process at once and keeps its data. */
  kill(): Promise<void> {
    return this.serverProcess.terminate('SIGKILL');
  }

  /** Starts a new process with the same port, data and clock, stopping the current one first. */
  async restart(): Promise<void> {
    await this.stop();
    this.serverProcess = await this.spawnProcess(this.serverProcess.port);
    await this.runAction('advance-clock', { milliseconds: this.clockOffsetMs });
  }

  async dispose(): Promise<void> {
    await this.kill();
    await this.options.releaseResources();
  }

  private runAction(name: string, body: object): Promise<unknown> {
    return requestJson(`${this.baseUrl}/dev/${name}`, { body });
  }
}
