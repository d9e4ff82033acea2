import { CodedError, InventoryError, type InventoryProblem } from '@/core/errors';
import type { LayoutProblem } from '@/core/layoutRules';

import { describeLimitProblem } from './limits';
import { describeFieldProblem } from './validation';

const UNEXPECTED_ERROR_TEXT = 'Something went wrong. Please try again.';
const SERVER_ERROR_TEXT = 'Stowmap’s server has a problem. Try again in a few minutes.';

const TEXT_BY_ERROR_CODE: Record<string, string> = {
  write_failed: 'That wasn’t saved. Check that this phone has free space, then try again.',
  value_too_large: 'That wasn’t saved: there is too much text to store. Shorten some long notes.',
  offline: 'You’re offline. Connect to the internet and try again.',
  timeout: 'Stowmap took too long to answer. Check your connection and try again.',
  unexpected_response:
    'This network is blocking Stowmap. Sign in to the Wi-Fi or use another network.',
  session_expired: 'Sign in again to continue. Everything on this phone is safe.',
  rate_limited: 'That was too many tries. Wait a few minutes and try again.',
  share_revoked: 'This unit is no longer shared with you.',
  internal: SERVER_ERROR_TEXT,
  database_unavailable: SERVER_ERROR_TEXT,
  storage_unavailable: SERVER_ERROR_TEXT,
};

const LAYOUT_PROBLEM_TEXT: Record<LayoutProblem['code'], string> = {
  overlap: 'would overlap another area',
  outside_unit: 'would be outside the unit',
  too_small: 'would be smaller than 1 sq ft',
};

function describeInventoryProblem(problem: InventoryProblem): string {
  switch (problem.code) {
    case 'record_not_found':
      return 'That was deleted, or is no longer shared with you.';
    case 'view_only':
      return 'You can view this unit but not change it.';
    case 'owner_only':
      return 'Only the unit’s owner can do that.';
    case 'invalid_parent':
      return 'That can’t go there. Choose another place.';
    case 'invalid_field':
      return describeFieldProblem(problem.fieldProblem);
    case 'invalid_layout':
      return `“${problem.areaName}” ${LAYOUT_PROBLEM_TEXT[problem.layoutProblem.code]}.`;
    default:
      return describeLimitProblem(problem);
  }
}

export function describeErrorCode(code: string): string {
  return TEXT_BY_ERROR_CODE[code] ?? UNEXPECTED_ERROR_TEXT;
}

export function describeError(error: unknown): string {
  if (error instanceof InventoryError) return describeInventoryProblem(error.problem);
  return error instanceof CodedError ? describeErrorCode(error.code) : UNEXPECTED_ERROR_TEXT;
}
