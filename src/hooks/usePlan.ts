import type { Plan } from '@/core/plans';
import { planDocument } from '@/db/documents';

import { useStoreDocument } from './useStoreDocument';

/** The account's last known plan. It is Free while signed out. */
export function usePlan(): Plan {
  return useStoreDocument(planDocument);
}
