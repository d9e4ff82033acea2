import { router } from 'expo-router';
import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { recordText } from '@/i18n/records';
import { searchText } from '@/i18n/search';
import { EmptyState } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

import type { SearchScope } from './SearchScope';
import type { Search } from './useSearch';

interface SearchEmptyStateProps {
  query: string;
  scope: SearchScope;
  tagFilter: Search['tagFilter'];
}

/** When a filter hides the matches, the next step is to lift that filter. */
function getContent({
  query,
  scope,
  tagFilter,
}: SearchEmptyStateProps): ComponentProps<typeof EmptyState> {
  if (scope.units.length === 0) {
    return {
      icon: SearchIcon,
      title: searchText.noUnitTitle,
      message: recordText.noUnitMessage,
      action: { label: recordText.createUnit, onPress: () => router.navigate(routes.newUnit()) },
    };
  }
  if (query.trim() === '') {
    return { icon: SearchIcon, title: searchText.promptTitle, message: searchText.promptMessage };
  }

  const noResults = { icon: SearchX, title: searchText.noResultsTitle };
  if (tagFilter.selectedTag !== undefined) {
    return {
      ...noResults,
      message: searchText.noResultsForTag(tagFilter.selectedTag),
      action: { label: searchText.searchAllTags, onPress: () => tagFilter.onSelectTag(undefined) },
    };
  }
  if (scope.selectedUnit && scope.units.length > 1) {
    return {
      ...noResults,
      message: searchText.noResultsInUnit(scope.selectedUnit.name),
      action: { label: searchText.searchAllUnits, onPress: scope.selectAllUnits },
    };
  }
  return { ...noResults, message: searchText.noResultsMessage };
}

export function SearchEmptyState(props: SearchEmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyState {...getContent(props)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
