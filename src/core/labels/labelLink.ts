import type { Inventory } from '../inventory';
import type { Container } from '../records';

const LABEL_URL_PREFIX = 'stowmap://label/';
const QR_TOKEN_PATTERN = /^[0-9a-f]{32}$/;

export type LabelProblem =
  | { status: 'foreign_code' }
  | { status: 'unknown_token' }
  | { status: 'deleted'; container: Container };

export type LabelResolution = { status: 'found'; container: Container } | LabelProblem;

/** Returns the content of a container's QR code. */
export function buildLabelUrl(qrToken: string): string {
  return LABEL_URL_PREFIX + qrToken;
}

/** A container counts as deleted also when its area or unit is. */
export function resolveQrToken(inventory: Inventory, token: string): LabelResolution {
  const qrToken = token.toLowerCase();
  if (!QR_TOKEN_PATTERN.test(qrToken)) return { status: 'foreign_code' };
  const container = inventory
    .listStoredRecords()
    .find(
      (record): record is Container => record.type === 'container' && record.qrToken === qrToken,
    );
  if (!container) return { status: 'unknown_token' };
  return { status: inventory.getRecord(container.id) ? 'found' : 'deleted', container };
}

export function resolveScannedCode(inventory: Inventory, code: string): LabelResolution {
  const url = code.trim().toLowerCase();
  if (!url.startsWith(LABEL_URL_PREFIX)) return { status: 'foreign_code' };
  return resolveQrToken(inventory, url.slice(LABEL_URL_PREFIX.length));
}
