import type { Plan } from '@/core/plans';

/** A JSON value of one account that commits atomically with that account's records. */
export interface StoreDocument<Value> {
  key: string;
  defaultValue: Value;
}

export type UnitAccess = 'owner' | 'edit' | 'view';

/** What the server last reported about a unit that this account may see. */
export interface UnitGrant {
  unitId: string;
  /** The owner's version counter after the last complete pull. */
  version: number;
  access: UnitAccess;
  ownerId: string;
  ownerEmail: string;
  ownerPlan: Plan;
  ownerPhotoCount: number;
  ownerPhotoBytes: number;
  memberCount: number;
}

/** The last known entitlement. */
export const planDocument: StoreDocument<Plan> = { key: 'plan', defaultValue: 'free' };

/** By unit id. A unit without a grant exists only on this device and belongs to this account. */
export const unitGrantsDocument: StoreDocument<Record<string, UnitGrant>> = {
  key: 'unitGrants',
  defaultValue: {},
};

/** Ids of the records that most recently received items or containers, newest first. */
export const recentLocationsDocument: StoreDocument<string[]> = {
  key: 'recentLocations',
  defaultValue: [],
};
