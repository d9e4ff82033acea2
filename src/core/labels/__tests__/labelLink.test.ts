import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

import { buildInventory } from '../../inventoryIndex';
import { buildLabelUrl, resolveScannedCode } from '../labelLink';

const unit = buildUnit();
const container = buildContainer(unit.id);
const deletedContainer = buildContainer(unit.id, { deleted: true });
const deletedArea = buildArea(unit.id, { deleted: true });
const hiddenContainer = buildContainer(deletedArea.id);
const inventory = buildInventory([unit, container, deletedContainer, deletedArea, hiddenContainer]);

test('resolves a label to its container', () => {
  expect(resolveScannedCode(inventory, `stowmap://label/${container.qrToken}`)).toEqual({
    status: 'found',
    container,
  });
});

test.each([
  ['a web address', `https://example.com/label/${container.qrToken}`, 'foreign_code'],
  ['a malformed token', 'stowmap://label/123', 'foreign_code'],
  ['the token of another inventory', buildLabelUrl('0'.repeat(32)), 'unknown_token'],
  ['a deleted container', buildLabelUrl(deletedContainer.qrToken), 'deleted'],
  ['a container in a deleted area', buildLabelUrl(hiddenContainer.qrToken), 'deleted'],
])('recognizes %s', (_, code, expectedStatus) => {
  expect(resolveScannedCode(inventory, code).status).toBe(expectedStatus);
});
