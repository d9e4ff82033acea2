import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  createDestinationSearch,
  listDestinations,
  resolveDestinations,
  type Destination,
  type PlaceableType,
} from '@/core/destinations';
import type { Unit } from '@/core/records';
import { recentLocationsDocument } from '@/db/documents';
import { useInventory } from '@/hooks/useInventory';
import { useStoreDocument } from '@/hooks/useStoreDocument';
import { locationText } from '@/i18n/records';
import { EmptyState, SearchField, SectionHeading, Sheet } from '@/ui/components';
import { spacing } from '@/ui/theme';

import { DestinationRow } from './DestinationRow';
import { useEditableUnits } from './useEditableUnits';

const MAX_RECENT_COUNT = 3;
/** A shorter list fits on the screen, where recent locations would only repeat its rows. */
const MIN_DESTINATION_COUNT_FOR_RECENT = 8;

interface DestinationListProps {
  /** The type of the record that needs a parent. */
  recordType: PlaceableType;
  /** Defaults to every unit that this account may edit. */
  units?: readonly Unit[];
  selectedId?: string;
  onSelect: (parentId: string) => void;
}

interface LocationPickerProps extends DestinationListProps {
  isVisible: boolean;
  title?: string;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function LocationPicker({
  isVisible,
  title = locationText.pickerTitle,
  onClose,
  onSelect,
  ...listProps
}: LocationPickerProps): ReactElement {
  function selectDestination(parentId: string): void {
    onClose();
    onSelect(parentId);
  }

  return (
    <Sheet isVisible={isVisible} title={title} layout="fixed" onClose={onClose}>
      <DestinationList {...listProps} onSelect={selectDestination} />
    </Sheet>
  );
}

type Row =
  | { type: 'heading'; key: string; title: string }
  | { type: 'destination'; key: string; destination: Destination; isUnderUnit: boolean };

function buildSection(key: string, title: string, destinations: readonly Destination[]): Row[] {
  if (destinations.length === 0) return [];
  return [
    { type: 'heading', key, title },
    ...destinations.map((destination): Row => ({
      type: 'destination',
      key: `${key}/${destination.id}`,
      destination,
      isUnderUnit: key === destination.location.unit.id,
    })),
  ];
}

function useDestinationRows(
  units: readonly Unit[],
  recordType: PlaceableType,
  query: string,
): Row[] {
  const inventory = useInventory();
  const recentIds = useStoreDocument(recentLocationsDocument);
  const searchDestinations = useMemo(
    () => createDestinationSearch(listDestinations(inventory, units, recordType)),
    [inventory, units, recordType],
  );

  return useMemo(() => {
    const matches = searchDestinations(query);
    const showsRecent = query === '' && matches.length >= MIN_DESTINATION_COUNT_FOR_RECENT;
    const recent = resolveDestinations(inventory, units, recordType, showsRecent ? recentIds : []);
    return [
      ...buildSection('recent', locationText.recent, recent.slice(0, MAX_RECENT_COUNT)),
      ...units.flatMap(({ id, name }) =>
        buildSection(
          id,
          name,
          matches.filter(({ location }) => location.unit.id === id),
        ),
      ),
    ];
  }, [inventory, units, recordType, recentIds, searchDestinations, query]);
}

function DestinationList({
  recordType,
  units,
  selectedId,
  onSelect,
}: DestinationListProps): ReactElement {
  const editableUnits = useEditableUnits();
  const listedUnits = units ?? editableUnits;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useDestinationRows(listedUnits, recordType, deferredQuery);

  function renderRow({ item: row }: { item: Row }): ReactElement | null {
    if (row.type === 'heading') {
      return recordType === 'area' ? null : (
        <SectionHeading title={row.title} style={styles.heading} />
      );
    }
    const unitDisplay = row.isUnderUnit || listedUnits.length === 1 ? 'none' : 'subtitle';
    const showsHierarchy = row.isUnderUnit && deferredQuery === '';
    return (
      <DestinationRow
        destination={row.destination}
        unitDisplay={recordType === 'area' ? 'name' : unitDisplay}
        isIndented={showsHierarchy && row.destination.location.container !== undefined}
        isSelected={row.destination.id === selectedId}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <SearchField
        label={locationText.search}
        value={query}
        onChangeText={setQuery}
        style={styles.searchField}
      />
      {rows.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={locationText.noMatchTitle}
          message={locationText.noMatchMessage}
        />
      ) : (
        <View role="radiogroup" aria-label={locationText.where} style={styles.list}>
          {/* A new key scrolls the results of each query to the top. */}
          <FlashList
            key={deferredQuery}
            data={rows}
            renderItem={renderRow}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            keyboardShouldPersistTaps="handled"
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flex: 1 },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
