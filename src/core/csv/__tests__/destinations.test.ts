import { buildUnit } from '@/testing/recordBuilders';

import { suggestDestinations } from '../destinations';

const garage = buildUnit({ name: 'Garage' });
const existingGarage = { kind: 'existing', unitId: garage.id };

function listSuggestions(unitNames, { ownedUnits = [garage], hasRoom }) {
  const context = { ownedUnits, canAddUnits: () => hasRoom, fallbackName: 'boxes' };
  return [...suggestDestinations(unitNames, context).values()];
}

test('suggests a separate copy of a unit while the plan has room', () => {
  expect(listSuggestions(['Garage'], { hasRoom: true })).toEqual([{ kind: 'new', name: 'Garage' }]);
});

test('suggests the only unit of a user who cannot add one', () => {
  expect(listSuggestions(['Attic'], { hasRoom: false })).toEqual([existingGarage]);
});

test('does not merge several units unless their names match', () => {
  expect(listSuggestions(['Attic', 'GARAGE'], { hasRoom: false })).toEqual([
    { kind: 'new', name: 'Attic' },
    existingGarage,
  ]);
});

test('suggests a new unit for rows without one when the user has none', () => {
  expect(listSuggestions([''], { ownedUnits: [], hasRoom: true })).toEqual([
    { kind: 'new', name: 'boxes' },
  ]);
});
