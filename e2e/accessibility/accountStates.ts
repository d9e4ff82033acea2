import { buildSampleGarage, buildSampleInventory } from '@/testing/sampleInventory';

import {
  deleteContainer,
  openAppWithHistory,
  openHistory,
  renameItem,
} from '../plans/historyScenarios';
import { inviteMember, openInvitation, openSharing, shareUnit } from '../plans/sharingScenarios';
import { createTestEmail, getTextbox, openApp, openSignedInApp, pressButton } from '../support';
import {
  applyChoice,
  createNotesConflict,
  openDeviceBackup,
  openTwoDevices,
} from '../sync/syncScenarios';
import type { AccountFixtures, ScreenState } from './screenState';

/** The server rejects the second unit of this Free account. */
function openOverLimit({ page, server }: AccountFixtures, route: string) {
  const records = [...buildSampleInventory().records, ...buildSampleGarage().records];
  return openSignedInApp(page, server, { email: createTestEmail(), route, records });
}

async function openConflictReview(fixtures: AccountFixtures) {
  const otherPage = await openTwoDevices(fixtures);
  await createNotesConflict(fixtures.page, otherPage);
  return otherPage;
}

async function openFilledHistory({ page, server }: AccountFixtures) {
  const { container } = await openAppWithHistory(page, server);
  await renameItem(page, 'Storm lantern');
  await deleteContainer(page, container.id);
  await openHistory(page);
}

export const ACCOUNT_STATES: ScreenState<AccountFixtures>[] = [
  {
    name: 'Sign-in code',
    routeFile: 'sign-in',
    expectedText: 'Check your e-mail',
    async open({ page, server }) {
      await openApp(page, { route: '/sign-in', apiUrl: server.baseUrl });
      await getTextbox(page, 'E-mail address').fill(createTestEmail());
      await pressButton(page, 'Send code');
    },
  },
  {
    name: 'Settings, signed in',
    routeFile: 'settings',
    expectedText: 'Delete account',
    open: ({ page, server }) =>
      openSignedInApp(page, server, { email: createTestEmail(), plan: 'plus', route: '/settings' }),
  },
  {
    name: 'Sync with support details',
    routeFile: 'sync/index',
    expectedText: 'Some changes weren’t accepted',
    async open(fixtures) {
      await openOverLimit(fixtures, '/sync');
      await pressButton(fixtures.page, 'Support details');
    },
  },
  {
    name: 'Not synced',
    routeFile: 'sync/unsynced',
    expectedText: 'over the plan’s limit',
    open: (fixtures) => openOverLimit(fixtures, '/sync/unsynced'),
  },
  {
    name: 'Conflict review',
    routeFile: 'sync/conflicts',
    expectedText: '0 of 1 chosen',
    open: openConflictReview,
  },
  {
    name: 'Device backup',
    routeFile: 'backup/[id]',
    expectedText: 'Restore copy',
    async open(fixtures) {
      const page = await openConflictReview(fixtures);
      await applyChoice(page, 'red tin');
      await openDeviceBackup(page);
      return page;
    },
  },
  { name: 'History', routeFile: 'history/index', expectedText: 'by you', open: openFilledHistory },
  {
    name: 'History entry',
    routeFile: 'history/[id]',
    expectedText: 'Restore copy',
    async open(fixtures) {
      await openFilledHistory(fixtures);
      await pressButton(fixtures.page, /Storm lantern/);
    },
  },
  {
    name: 'Sharing',
    routeFile: 'unit/[id]/sharing',
    expectedText: 'Shared with 1 of 5',
    async open({ page, server }) {
      await openSharing(page, server);
      await inviteMember(page, createTestEmail());
    },
  },
  {
    name: 'Invitation',
    routeFile: '(tabs)/index',
    expectedText: 'invited you to view',
    open: async (fixtures) => (await openInvitation(fixtures, 'Can view')).memberPage,
  },
  {
    name: 'Unit map, view only',
    routeFile: 'unit/[id]/index',
    expectedText: 'View only',
    async open(fixtures) {
      const { memberPage, unit } = await shareUnit(fixtures, 'Can view');
      await memberPage.goto(`/unit/${unit.id}`);
      return memberPage;
    },
  },
];
