import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

import type { DeviceSeed } from '@/testing/seedDevice';

import type { BillingSwitches } from '../../dev/billing.fake';
import type { DevControls } from '../../dev/devControls';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/dist');

export async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error(`${PREVIEW_DIRECTORY} does not exist: run "npm run build:preview"`);
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

export interface OpenAppOptions extends DeviceSeed {
  route?: string;
  apiUrl?: string;
}

/**
 * Starts the app, past Welcome, on a device that holds the given records. They are stored once, so
 * a later `page.reload()` or `page.goto()` is a restart of the app.
 */
export async function openApp(page: Page, { route = '/', apiUrl, ...seed }: OpenAppOptions = {}) {
  if (apiUrl === undefined) await page.route('**/offline-api/**', (request) => request.abort());
  await page.addInitScript((json) => {
    const controls: Partial<DevControls> = JSON.parse(json);
    globalThis.stowmapDev = { apiUrl: `${location.origin}/offline-api`, ...controls };
  }, JSON.stringify({ apiUrl, seed }));
  await page.goto(route);
  await page.locator('#root > *').first().waitFor({ state: 'attached' });
}

/** The switches also apply after a restart. */
export async function setBillingSwitches(page: Page, switches: Partial<BillingSwitches>) {
  function applySwitches(values: Partial<BillingSwitches>) {
    const controls = (globalThis.stowmapDev ??= {});
    Object.assign((controls.billing ??= { cancelled: false, unreachable: false }), values);
  }
  await page.addInitScript(applySwitches, switches);
  await page.evaluate(applySwitches, switches);
}
