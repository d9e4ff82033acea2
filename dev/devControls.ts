import type { PrintJob } from '@/services/device/deviceServices';
import type { DeviceSeed } from '@/testing/seedDevice';

import type { BillingSwitches } from './billing.fake';

/** Exposed as the global `stowmapDev` to the debugger's console and to Playwright. */
export interface DevControls {
  /** Read once, at start-up. */
  apiUrl?: string;
  /** Stored at the first start-up in a browser profile. */
  seed?: DeviceSeed;
  billing: BillingSwitches;
  /** Every document that the browser stand-in printed, oldest first. */
  printJobs: PrintJob[];
}

declare global {
  var stowmapDev: Partial<DevControls> | undefined;
}

export const devControls: DevControls = {
  billing: { cancelled: false, unreachable: false },
  printJobs: [],
  ...globalThis.stowmapDev,
};
globalThis.stowmapDev = devControls;
