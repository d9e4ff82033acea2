import { describeDirections } from '@/i18n/directions';
import { buildArea, buildContainer, buildUnit } from '@/testing/recordBuilders';

function buildLocation([x, y, w, h], doorSide = 'bottom') {
  const unit = buildUnit({ widthFt: 10, lengthFt: 15, doorSide });
  return { unit, area: buildArea(unit.id, { bounds: { x, y, w, h } }) };
}

test('names the wall, the distance from the door and the stack position', () => {
  const location = buildLocation([6, 5, 4, 4]);
  const container = buildContainer(location.area.id, { stackPosition: 'top' });

  expect(describeDirections({ ...location, container }, 'feet')).toBe(
    'Right wall, 6 ft from the door, top of stack',
  );
});

test('rounds metres to one decimal', () => {
  expect(describeDirections(buildLocation([6, 5, 4, 4]), 'metres')).toBe(
    'Right wall, 1.8 m from the door',
  );
});

test.each([
  ['bottom', 'Back left corner, 11 ft from the door'],
  ['top', 'Right wall, just inside the door'],
  ['left', 'Left wall, just inside the door'],
  ['right', 'Back right corner, 6 ft from the door'],
])('describes the top left corner of the map from a door on the %s', (doorSide, expected) => {
  expect(describeDirections(buildLocation([0, 0, 4, 4], doorSide), 'feet')).toBe(expected);
});

test.each([
  [[0, 0, 10, 2], 'Back wall, 13 ft from the door'],
  [[4, 6, 2, 2], 'Straight ahead, 7 ft from the door'],
  [[2, 6, 2, 2], 'On the left, 7 ft from the door'],
  [[6, 6, 2, 2], 'On the right, 7 ft from the door'],
  [[0, 0, 2, 15], 'Left wall, just inside the door'],
])('describes the area at %j', (bounds, expected) => {
  expect(describeDirections(buildLocation(bounds), 'feet')).toBe(expected);
});

test('gives no directions without an area', () => {
  expect(describeDirections({ unit: buildUnit() }, 'feet')).toBeUndefined();
});
