import { getDirections, type FloorRegion } from '@/core/directions';
import { convertToDisplayLength, type LengthUnit } from '@/core/measurement';
import type { RecordLocation, StackPosition } from '@/core/records';

import { LENGTH_UNIT_SYMBOLS } from './measurement';

const REGION_NAMES: Record<FloorRegion, string> = {
  left_wall: 'Left wall',
  right_wall: 'Right wall',
  back_wall: 'Back wall',
  back_left_corner: 'Back left corner',
  back_right_corner: 'Back right corner',
  left_side: 'On the left',
  right_side: 'On the right',
  center: 'Straight ahead',
};

export const STACK_POSITION_NAMES: Record<StackPosition, string> = {
  top: 'Top of stack',
  middle: 'Middle of stack',
  bottom: 'Bottom of stack',
};

function describeDoorDistance(distanceFt: number, lengthUnit: LengthUnit): string {
  if (distanceFt === 0) return 'just inside the door';
  const distance = Math.round(convertToDisplayLength(distanceFt, lengthUnit) * 10) / 10;
  return `${distance} ${LENGTH_UNIT_SYMBOLS[lengthUnit]} from the door`;
}

/** Returns undefined when `location` has no area. */
export function describeDirections(
  { unit, area, container }: RecordLocation,
  lengthUnit: LengthUnit,
): string | undefined {
  if (!area) return undefined;
  const { region, doorDistanceFt } = getDirections(unit, area.bounds);
  const parts = [REGION_NAMES[region], describeDoorDistance(doorDistanceFt, lengthUnit)];
  if (container?.stackPosition) {
    parts.push(STACK_POSITION_NAMES[container.stackPosition].toLowerCase());
  }
  return parts.join(', ');
}
