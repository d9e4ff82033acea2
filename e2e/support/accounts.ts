import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { DevServer } from '../../dev/server/DevServer';
import { openApp, type OpenAppOptions } from './preview';

/** Returns an address that no other test on the shared server uses. */
export function createTestEmail(name = 'user'): string {
  return `${name}-${randomUUID().slice(0, 8)}@stowmap.test`;
}

/** Completes the open sign-in screen with the code that the server mails. */
export async function submitSignInForm(page: Page, server: DevServer, email: string) {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.fill(await server.mailbox.waitForSignInCode(email));
  await codeField.press('Enter');
}

/** Starts the app on an empty device and signs in through its screens. It ends on Units. */
export async function signIn(page: Page, server: DevServer, email: string) {
  await openApp(page, { route: '/sign-in', apiUrl: server.baseUrl });
  await submitSignInForm(page, server, email);
  await expect(page).toHaveURL('/');
}

/** Starts the app already signed in. The app syncs the given records to the account. */
export async function openSignedInApp(
  page: Page,
  server: DevServer,
  { email, plan, ...options }: OpenAppOptions & { email: string },
) {
  const { user, ...tokens } = await server.signIn(email, plan);
  const account = { id: user.id, email };
  await openApp(page, { ...options, apiUrl: server.baseUrl, account, tokens, plan: user.plan });
}
