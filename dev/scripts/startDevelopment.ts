import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { seedTestLogins, TEST_LOGINS } from '../seed/seedTestLogins';
import { DevServer } from '../server/DevServer';
import { startSmtpServer, type ReceivedMail } from '../smtp/startSmtpServer';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const API_PORT = 8080;

async function runDevelopmentStack(): Promise<number> {
  console.log('Building and starting the server. The first build takes a few minutes.');
  const smtpServer = await startSmtpServer(printMail);
  const server = await DevServer.start({
    databaseName: 'stowmap_dev',
    photoDirectory: path.join(ROOT_DIRECTORY, '.data/photos'),
    host: '',
    port: API_PORT,
    smtpServer,
    releaseResources: smtpServer.close,
  });
  try {
    await seedTestLogins(server);
    console.log(`API: ${server.baseUrl}, also open to phones on this network`);
    console.log(`Test logins: ${TEST_LOGINS.map((login) => login.email).join(', ')}`);
    console.log('Sign-in codes are printed here.\n');
    return await runExpo(process.argv.slice(2));
  } finally {
    await server.dispose();
  }
}

/** Gives Expo the terminal, for its QR code and keyboard commands, and returns its exit code. */
async function runExpo(extraArguments: string[]): Promise<number> {
  const expo = spawn('expo', ['start', 'dev', ...extraArguments], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

function printMail({ recipient, subject, signInCode }: ReceivedMail): void {
  console.log(
    signInCode
      ? `Sign-in code for ${recipient}: ${signInCode}`
      : `Mail to ${recipient}: ${subject}`,
  );
}

runDevelopmentStack().then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
