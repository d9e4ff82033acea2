import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'bin');
const BINARY_PATH = path.join(OUTPUT_DIRECTORY, 'stowmap-dev');

const executeFile = promisify(execFile);

interface StartupReport {
  port: number;
  databaseUrl: string;
}

export interface ServerProcess extends StartupReport {
  /** Resolves once the process has exited. */
  terminate(signal: NodeJS.Signals): Promise<void>;
}

let buildResult: Promise<void> | undefined;

/** Builds server/dev, at most once in this process. */
function buildDevServer(): Promise<void> {
  buildResult ??= runGoBuild();
  return buildResult;
}

async function runGoBuild(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  try {
    // Linking on the output's file system lets Go replace the binary atomically, so parallel test
    // workers never start a partly written file.
    await executeFile('go', ['build', '-o', BINARY_PATH, './dev'], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, GOTMPDIR: OUTPUT_DIRECTORY },
    });
  } catch (error) {
    const isGoMissing = (error as NodeJS.ErrnoException).code === 'ENOENT';
    throw isGoMissing ? new Error('Go is not on PATH. Install Go 1.26 or later.') : error;
  }
}

/** Starts the dev server on the named database and resolves once it accepts connections. */
export async function spawnServerProcess(
  databaseName: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  await buildDevServer();
  const child = spawn(BINARY_PATH, ['serve', databaseName], {
    env: { LOG_LEVEL: 'warn', DATABASE_MAX_CONNECTIONS: '10', ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  for await (const line of createInterface({ input: child.stdout })) {
    return {
      ...(JSON.parse(line) as StartupReport),
      async terminate(signal) {
        child.kill(signal);
        await exit;
      },
    };
  }
  const [exitCode] = await exit;
  throw new Error(`The server exited with code ${exitCode} during start-up. Its error is above.`);
}

/** Deletes the named database and its Redis namespace. */
export async function dropServerData(databaseName: string): Promise<void> {
  await executeFile(BINARY_PATH, ['drop', databaseName]);
}
