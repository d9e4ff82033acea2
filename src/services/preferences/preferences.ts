import type { LengthUnit } from '@/core/measurement';
import { openPersistedStore, type PersistedStore } from '@/services/device/persistedStore';
import type { Services } from '@/services/services';

/** Settings of this device. They apply to every account and are never synced. */
export interface Preferences {
  lengthUnit: LengthUnit;
  hasCompletedWelcome: boolean;
  /** Null until the user has chosen a label sheet. */
  labelSheetFormatId: string | null;
  /** Moves printed labels to the right (x) and down (y). */
  printerOffsetMm: { x: number; y: number };
}

export type PreferenceStore = PersistedStore<Preferences>;

/** ISO 3166 codes of the regions where storage space is measured in feet. */
const IMPERIAL_REGION_CODES = new Set(['US', 'CA', 'GB', 'LR', 'MM']);

export function openPreferenceStore(
  services: Pick<Services, 'openStorage'>,
  regionCode: string | null,
): Promise<PreferenceStore> {
  const isImperialRegion = regionCode === null || IMPERIAL_REGION_CODES.has(regionCode);
  return openPersistedStore<Preferences>(services, 'preferences', {
    lengthUnit: isImperialRegion ? 'feet' : 'metres',
    hasCompletedWelcome: false,
    labelSheetFormatId: null,
    printerOffsetMm: { x: 0, y: 0 },
  });
}
