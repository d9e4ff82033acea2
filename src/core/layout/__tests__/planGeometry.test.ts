import {
  buildGridPath,
  buildOutlinePaths,
  getLabelBounds,
  getPlanClip,
  needsRedraw,
} from '../planGeometry';
import { buildFloor } from './layoutArbitraries';

const floor = buildFloor({ widthFt: 200, lengthFt: 200, gridFt: 0.5 });
const frame = { floor, width: 400, height: 400, padding: 0 };
const clip = { x: 0, y: 0, w: 400, h: 400 };
const viewport = { scale: 10, offsetX: 0, offsetY: 0 };

const countGridLines = (path) => path.split('M').length - 1;

test('thins a grid whose cells are too small to see', () => {
  expect(countGridLines(buildGridPath(floor, { ...viewport, scale: 2 }, clip))).toBe(80);
});

test('draws only the grid lines in view', () => {
  expect(countGridLines(buildGridPath(floor, { ...viewport, scale: 80 }, clip))).toBe(20);
});

test('leaves a gap in the wall for the door', () => {
  expect(buildOutlinePaths(buildFloor({ doorSide: 'left' }), viewport)).toEqual({
    doorPath: 'M0 30L0 70',
    wallPath: 'M0 30V0H100V100H0L0 70',
  });
});

test.each([
  ['a short pan', { offsetX: -40 }, false],
  ['a long pan', { offsetY: -120 }, true],
  ['a slight zoom in', { scale: 12 }, false],
  ['a strong zoom in', { scale: 20 }, true],
  ['a zoom out', { scale: 7 }, true],
])('after %s (%j), needsRedraw is %s', (_gesture, change, expected) => {
  expect(needsRedraw(frame, viewport, { ...viewport, ...change })).toBe(expected);
});

test('extends the drawing only toward floor that lies out of view', () => {
  expect(getPlanClip(frame, viewport)).toEqual({ x: 0, y: 0, w: 560, h: 560 });
});

test('centres the label of an oversized area in its visible part', () => {
  expect(getLabelBounds(frame, { x: 100, y: -900, w: 80, h: 1100 })).toEqual({
    x: 100,
    y: 0,
    w: 80,
    h: 200,
  });
});
