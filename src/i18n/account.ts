import { CodedError } from '@/core/errors';

import { formatCount } from './counts';
import { describeError } from './errors';

function quoteNames(names: readonly string[]): string {
  return names.map((name) => `“${name}”`).join(', ');
}

export const signInText = {
  title: 'Sign in',
  heading: 'Your inventory on all your devices',
  introduction:
    'We’ll e-mail you a six-digit code. There is no password, and a new address gets a free account.',
  expired:
    'Sign in again to keep syncing. Everything on this phone is safe, and you can keep working without signing in.',
  emailLabel: 'E-mail address',
  emailPlaceholder: 'you@example.com',
  invalidEmail: 'Enter an e-mail address, like you@example.com.',
  sendCode: 'Send code',
  providerSeparator: 'or',
  continueWithApple: 'Continue with Apple',
  continueWithGoogle: 'Continue with Google',
  signingIn: 'Signing in…',
  codeHeading: 'Check your e-mail',
  describeSentCode: (email: string) => `We sent a code to ${email}. It works for 10 minutes.`,
  codeLabel: 'Six-digit code',
  incompleteCode: 'Enter the six digits from the e-mail.',
  submitCode: 'Sign in',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Change address',
  describeSignedIn: (email: string) => `Signed in as ${email}`,
};

const SIGN_IN_TEXT_BY_ERROR_CODE: Record<string, string> = {
  invalid_email: signInText.invalidEmail,
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  rate_limited: 'There have been too many attempts. Wait a while, then try again.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a few minutes.',
  invalid_identity_token: 'That sign-in didn’t work. Try again, or use your e-mail address.',
};

export function describeSignInError(error: unknown): string {
  const text = error instanceof CodedError ? SIGN_IN_TEXT_BY_ERROR_CODE[error.code] : undefined;
  return text ?? describeError(error);
}

export const inventoryMoveText = {
  title: 'Move your inventory into this account?',
  describeOffer: (unitNames: readonly string[], email: string) =>
    `You made ${quoteNames(unitNames)} while signed out. Move it into ${email} to sync it. Your QR labels keep working. If you leave it, you’ll see it again when you sign out.`,
  accept: 'Move it',
  decline: 'Leave it',
  moved: 'Your inventory is now in this account.',
  notMoved: 'Your inventory is safe on this phone. You can move it later in Settings.',
  failed:
    'The move didn’t finish, and nothing was lost. Free up space, then try again in Settings.',
  describeReminder: (unitNames: readonly string[]) =>
    `You made ${quoteNames(unitNames)} while signed out. It is on this phone, outside this account.`,
  repeatOffer: 'Move into this account',
};

interface LocalOnlyData {
  unitNames: readonly string[];
  changeCount: number;
  conflictCount: number;
  photoCount: number;
  backupCount: number;
}

function describeRemoval(data: LocalOnlyData): string {
  const lines = [
    ...data.unitNames.map((name) => `The unit “${name}”`),
    data.changeCount > 0 && `${formatCount(data.changeCount, 'change')} not yet synced`,
    data.conflictCount > 0 && `${formatCount(data.conflictCount, 'change')} waiting for review`,
    data.photoCount > 0 && formatCount(data.photoCount, 'photo'),
    data.backupCount > 0 && formatCount(data.backupCount, 'device backup'),
  ].filter((line) => line !== false);

  return lines.length === 0
    ? 'Everything is saved in your account. It comes back when you sign in again.'
    : ['These exist only on this phone and will be lost for good:', ...lines].join('\n• ');
}

export const signOutText = {
  signOut: 'Sign out',
  title: 'Sign out?',
  describeChoice: (email: string) =>
    `The inventory of ${email} stays on this phone, hidden until you sign in again. You can also remove it from this phone.`,
  chooseRemoval: 'Remove from this phone',
  removalTitle: 'Remove from this phone?',
  describeRemoval,
  confirmRemoval: 'Remove and sign out',
  signedOut: 'Signed out',
};

export const accountDeletionText = {
  deleteAccount: 'Delete account',
  title: 'Delete your account?',
  describeDeletion: (email: string) =>
    `This deletes ${email} with all its units, photos and history, from Stowmap and from this phone. People you share with lose access. It can’t be undone, so export what you want to keep first.`,
  confirm: 'Delete forever',
  deleted: 'Your account was deleted.',
};
