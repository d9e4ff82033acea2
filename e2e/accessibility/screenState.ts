import type { Page } from '@playwright/test';

import type { DevServer } from '../../dev/server/DevServer';
import { expect } from '../support';

export interface OfflineFixtures {
  page: Page;
}

export interface AccountFixtures extends OfflineFixtures {
  server: DevServer;
  createDevice: () => Promise<Page>;
}

export interface ScreenState<Fixtures> {
  name: string;
  /** The route's file in app/, without its extension. */
  routeFile: string;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
  /** Returns the page that shows the state, unless that is `fixtures.page`. */
  open: (fixtures: Fixtures) => Promise<Page | void>;
}

export async function openScreenState<Fixtures extends OfflineFixtures>(
  state: ScreenState<Fixtures>,
  fixtures: Fixtures,
) {
  const page = (await state.open(fixtures)) ?? fixtures.page;
  await expect(page.getByText(state.expectedText).filter({ visible: true }).first()).toBeVisible();
  return page;
}
