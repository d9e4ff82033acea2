import type { Inventory } from './inventory';
import { PARENT_TYPES, type RecordLocation, type Unit } from './records';
import { normalizeSearchText, splitSearchWords } from './search/searchText';

export type PlaceableType = 'area' | 'container' | 'item';

/** A record that can become the parent of another record. */
export interface Destination {
  id: string;
  location: RecordLocation;
}

/** Returns the possible parents of a `recordType` in `units`, each followed by its containers. */
export function listDestinations(
  inventory: Inventory,
  units: readonly Unit[],
  recordType: PlaceableType,
): Destination[] {
  const parentTypes = PARENT_TYPES[recordType];

  function listWithContainers(id: string, location: RecordLocation): Destination[] {
    const containers = parentTypes.includes('container')
      ? inventory.listChildren(id, 'container')
      : [];
    return [
      { id, location },
      ...containers.map((container) => ({
        id: container.id,
        location: { ...location, container },
      })),
    ];
  }

  return units.flatMap((unit) => {
    const areas = parentTypes.includes('area') ? inventory.listChildren(unit.id, 'area') : [];
    return [
      ...areas.flatMap((area) => listWithContainers(area.id, { unit, area })),
      ...listWithContainers(unit.id, { unit }),
    ];
  });
}

/** Returns the distinct `ids` that name a possible parent of a `recordType` in `units`. */
export function resolveDestinations(
  inventory: Inventory,
  units: readonly Unit[],
  recordType: PlaceableType,
  ids: readonly string[],
): Destination[] {
  return [...new Set(ids)].flatMap((id) => {
    const record = inventory.getRecord(id);
    const location = inventory.getLocation(id);
    if (!record || !location || !PARENT_TYPES[recordType].includes(record.type)) return [];
    return units.some((unit) => unit.id === location.unit.id) ? { id, location } : [];
  });
}

/** Returns a search over `destinations` in which every word of the query must match. */
export function createDestinationSearch(
  destinations: readonly Destination[],
): (query: string) => Destination[] {
  const entries = destinations.map((destination) => {
    const { unit, area, container } = destination.location;
    // Only its own row matches a unit's name, so that "14" does not list all of "Unit 214".
    const names =
      area || container ? [area?.name, container?.labelId, container?.name] : [unit.name];
    return { destination, text: normalizeSearchText(names.join(' ')) };
  });

  return (query) => {
    const words = splitSearchWords(query);
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ destination }) => destination);
  };
}
