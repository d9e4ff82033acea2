import { isPaidPlan, type Plan } from '@/core/plans';

export const settingsText = {
  title: 'Settings',

  accountHeading: 'Account',
  signIn: 'Sign in',
  signInBenefit: 'Your inventory is only on this phone. Sign in to sync it.',
  signInAgain: 'Sign in again',
  describeSyncedData: (plan: Plan) =>
    isPaidPlan(plan)
      ? 'Your inventory and photos sync.'
      : 'Your inventory syncs. On Free, photos stay on this phone.',
  plan: 'Plan',
  syncStatus: 'Sync status',

  measurementsHeading: 'Measurements',
  feet: 'Feet',
  metres: 'Metres',

  dataHeading: 'Your data',
  import: 'Import',
  importDescription: 'From a spreadsheet or a ZIP backup',
  export: 'Export',
  exportDescription: 'To a spreadsheet or a ZIP backup',

  aboutHeading: 'About',
  appName: 'Stowmap',
  describeVersion: (version: string) => `Version ${version}`,
  privacy: 'Privacy',
  privacyDescription:
    'No ads and no tracking. Photos are saved without their location. Your inventory is sent to Stowmap only when you sign in.',
};
