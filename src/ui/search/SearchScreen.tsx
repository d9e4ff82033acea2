import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchText } from '@/i18n/search';
import { IconButton, LoadingState, Screen, SearchField } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { SelectionBar, TagFilter, useSelection } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { SearchEmptyState } from './SearchEmptyState';
import { SearchResultList } from './SearchResultList';
import { SearchScopeToggle, useSearchScope } from './SearchScope';
import { useSearch } from './useSearch';

interface SearchScreenProps {
  /** The unit whose map opened the screen. Undefined for the Search tab. */
  unitId?: string;
}

export function SearchScreen({ unitId }: SearchScreenProps): ReactElement {
  const isTab = unitId === undefined;
  const [query, setQuery] = useState('');
  const scope = useSearchScope(unitId);
  const search = useSearch(query, scope.selectedUnit?.id);
  const selection = useSelection();
  const { results, tagFilter } = search;

  function openScanner(): void {
    if (isTab) router.navigate(routes.scan());
    else router.dismissTo(routes.scan());
  }

  return (
    <Screen
      header={isTab ? 'none' : 'back'}
      title={searchText.title}
      layout="fixed"
      footer={
        selection.isActive && (
          <SelectionBar selection={selection} listSelectableIds={search.listSelectableIds} />
        )
      }
    >
      <View style={[styles.controls, isTab && styles.controlsWithoutHeader]}>
        <SearchField
          label={searchText.field}
          placeholder={searchText.placeholder}
          autoFocus={!isTab}
          value={query}
          onChangeText={setQuery}
          trailing={
            <IconButton icon={ScanLine} label={searchText.scanLabel} onPress={openScanner} />
          }
        />
        <SearchScopeToggle scope={scope} />
      </View>
      <TagFilter {...tagFilter} contentStyle={styles.tags} />
      {!results && <LoadingState label={searchText.preparing} />}
      {results?.totalCount === 0 && (
        <SearchEmptyState query={query} scope={scope} tagFilter={tagFilter} />
      )}
      {results && results.totalCount > 0 && (
        <SearchResultList
          results={results}
          requestKey={search.requestKey}
          selection={selection}
          onEndReached={search.loadNextPage}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  controlsWithoutHeader: { paddingTop: spacing.md },
  tags: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
