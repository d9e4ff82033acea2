import { router } from 'expo-router';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Container, Item } from '@/core/records';
import { findMatchExcerpt, findMatchRanges } from '@/core/search/matchRanges';
import type { SearchRow } from '@/core/search/searchIndex';
import { useInventory } from '@/hooks/useInventory';
import { describeContents } from '@/i18n/records';
import { searchText } from '@/i18n/search';
import { AppText, HighlightedText, ListRow } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import {
  LocationLine,
  PhotoThumbnail,
  RecordRow,
  type MatchFinder,
  type Selection,
} from '@/ui/records';

interface SearchResultRowProps {
  row: SearchRow;
  matchedWords: readonly string[];
  selection: Selection;
}

/** An unsorted record has no area to highlight, so it opens its own screen. */
function openResult({ record, location }: SearchRow): void {
  Keyboard.dismiss();
  const isOnMap = record.type === 'area' || location.area !== undefined;
  router.navigate(
    isOnMap ? routes.unit(location.unit.id, record.id) : routes[record.type](record.id),
  );
}

/** Returns the part of the tags or notes that matches a word which the name does not. */
function findDetailExcerpt(record: Item | Container, words: readonly string[]): string | undefined {
  const unmatchedWords = words.filter((word) => findMatchRanges(record.name, [word]).length === 0);
  if (unmatchedWords.length === 0) return undefined;
  const tags = record.type === 'item' ? record.tags.join(', ') : '';
  return findMatchExcerpt(tags, unmatchedWords) ?? findMatchExcerpt(record.notes, unmatchedWords);
}

/** Memoized because each keystroke renders the list once before its results arrive. */
export const SearchResultRow = memo(function SearchResultRow({
  row,
  matchedWords,
  selection,
}: SearchResultRowProps): ReactElement {
  const { record, location } = row;
  const findMatches: MatchFinder = (text) => findMatchRanges(text, matchedWords);
  const unitName = (
    <AppText variant="caption" numberOfLines={1}>
      {location.unit.name}
    </AppText>
  );

  if (record.type === 'area') {
    return (
      <ListRow
        leading={<PhotoThumbnail photoId={undefined} placeholderIcon={LayoutDashboard} />}
        title={<LocationLine location={location} findMatches={findMatches} />}
        subtitle={
          <>
            <AreaContents areaId={record.id} />
            {unitName}
          </>
        }
        isDisabled={selection.isActive}
        onPress={() => openResult(row)}
      />
    );
  }

  const excerpt = findDetailExcerpt(record, matchedWords);
  return (
    <RecordRow
      record={record}
      detail="location"
      findMatches={findMatches}
      selection={selection}
      onPress={() => openResult(row)}
    >
      {excerpt !== undefined && (
        <HighlightedText
          text={excerpt}
          ranges={findMatches(excerpt)}
          variant="secondary"
          numberOfLines={1}
        />
      )}
      {unitName}
    </RecordRow>
  );
});

function AreaContents({ areaId }: { areaId: string }): ReactElement {
  const contents = describeContents(useInventory().getTotals(areaId));
  return <AppText variant="secondary">{searchText.areaContents(contents)}</AppText>;
}
