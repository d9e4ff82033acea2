import { CodedError } from '@/core/errors';
import { MAX_MEMBERS_PER_UNIT } from '@/core/plans';

import { describeError } from './errors';

export const sharingText = {
  title: 'Sharing',
  benefit: 'Share a unit with family or movers, to view or to edit.',
  premiumOnlyTitle: 'Sharing comes with Premium',
  editingPaused: 'Until you’re back on it, the people here can view this unit but not edit it.',
  ownerNotPremium: 'The owner is no longer on Premium, so only they can edit this unit.',
  loadFailed: 'The list of people can’t be loaded',
  unitNotSynced: 'This unit hasn’t synced yet. It can be shared once it has.',
  people: (count: number) => `Shared with ${count} of ${MAX_MEMBERS_PER_UNIT} people`,
  owner: 'Owner',
  access: 'Access',
  accessNames: { view: 'Can view', edit: 'Can edit' },
  changeAccess: { view: 'Make view only', edit: 'Allow editing' },
  invited: 'Invited',
  pausedEditAccess: 'Can view for now',
  email: 'Invite by e-mail',
  emailHint: 'They don’t need a paid plan, or an account yet.',
  emailRequired: 'Enter their e-mail address.',
  invite: 'Send invitation',
  invitationSent: (email: string) => `Invited ${email}`,
  memberActions: (email: string) => `Actions for ${email}`,
  remove: 'Remove',
  removeTitle: (email: string) => `Remove ${email}?`,
  removeMessage: 'They lose access now, and the unit leaves their phone when it next syncs.',
  leave: 'Leave unit',
  leaveTitle: (unitName: string) => `Leave ${unitName}?`,
  leaveMessage: 'It is removed from your devices. The owner can invite you again.',
  invitation: (ownerEmail: string, access: 'view' | 'edit') =>
    `${ownerEmail} invited you to ${access} this unit.`,
  accept: 'Accept',
  decline: 'Decline',
};

const SHARE_ERROR_TEXT: Record<string, string> = {
  invalid_email: 'That doesn’t look like an e-mail address.',
  self_invitation: 'That’s your own address. You already have full access.',
  already_invited: 'That person already has an invitation.',
  already_member: 'That person already has access.',
  member_limit: `A unit can be shared with at most ${MAX_MEMBERS_PER_UNIT} people. Remove someone first.`,
  plan_required: 'Sharing needs the owner to be on Premium.',
  not_found: 'That invitation or unit no longer exists.',
};

export function describeShareError(error: unknown): string {
  return (error instanceof CodedError && SHARE_ERROR_TEXT[error.code]) || describeError(error);
}
