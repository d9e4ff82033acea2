import { formatCount } from './counts';

export const searchText = {
  title: 'Search',
  field: 'Search your inventory',
  placeholder: 'Item, tag or Label ID',
  scanLabel: 'Scan a label',
  scope: 'Where to search',
  allUnits: 'All units',
  changeUnit: 'Change unit',
  preparing: 'Getting your inventory ready…',
  resultCount: (totalCount: number, itemCount: number) =>
    formatCount(totalCount, totalCount === itemCount ? 'item' : 'result'),
  approximateCount: (count: number) => formatCount(count, 'close match', 'close matches'),
  areaContents: (contents: string) => `Area · ${contents}`,
  promptTitle: 'What are you looking for?',
  promptMessage: 'Search names, tags, notes and Label IDs, then tap a result to see it on the map.',
  noUnitTitle: 'Nothing to search yet',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Check the spelling, or try fewer words.',
  noResultsInUnit: (unitName: string) => `There is no match in ${unitName}.`,
  noResultsForTag: (tag: string) => `No item tagged “${tag}” matches.`,
  searchAllUnits: 'Search all units',
  searchAllTags: 'Search all tags',
};
