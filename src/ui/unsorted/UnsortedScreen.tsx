import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Totals } from '@/core/inventory';
import type { Container, Item, Unit } from '@/core/records';
import { countRecords } from '@/core/totals';
import { useRepositories } from '@/hooks/useRepositories';
import { itemText } from '@/i18n/items';
import { recordText, selectionText } from '@/i18n/records';
import { unsortedText } from '@/i18n/unsorted';
import {
  Button,
  EmptyState,
  GroupedRow,
  listContentStyle,
  ListRow,
  RowGroup,
  Screen,
  SectionHeading,
} from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import {
  RecordRow,
  RecordThumbnail,
  SelectionBar,
  TagFilter,
  useSelection,
  useTagFilter,
} from '@/ui/records';
import { spacing } from '@/ui/theme';

import { UnitHeading } from './UnitHeading';
import { useUnsortedRecords } from './useUnsortedRecords';

type Row =
  | { type: 'heading'; id: string; unit: Unit; totals: Totals }
  | { type: 'record'; id: string; record: Item | Container; isFirst: boolean; isLast: boolean };

function buildUnitRows(unit: Unit, records: readonly (Item | Container)[]): Row[] {
  const unitRecords = records.filter(({ parentId }) => parentId === unit.id);
  if (unitRecords.length === 0) return [];
  return [
    { type: 'heading', id: unit.id, unit, totals: countRecords(unitRecords) },
    ...unitRecords.map((record, index): Row => ({
      type: 'record',
      id: record.id,
      record,
      isFirst: index === 0,
      isLast: index === unitRecords.length - 1,
    })),
  ];
}

export function UnsortedScreen(): ReactElement {
  const { access } = useRepositories();
  const selection = useSelection();
  const { units, containers, items, unnamedItems } = useUnsortedRecords();
  const { filteredItems, ...tagFilter } = useTagFilter(items);
  const isFiltered = tagFilter.selectedTag !== undefined;
  const records = useMemo(
    () => (isFiltered ? filteredItems : [...containers, ...filteredItems]),
    [isFiltered, containers, filteredItems],
  );
  const rows = useMemo(
    () => units.flatMap((unit) => buildUnitRows(unit, records)),
    [units, records],
  );

  if (rows.length === 0 && unnamedItems.length === 0) return <EmptyUnsortedScreen />;

  function renderRow({ item: row }: { item: Row }): ReactElement {
    return row.type === 'heading' ? (
      <UnitHeading unit={row.unit} totals={row.totals} />
    ) : (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        <RecordRow record={row.record} selection={selection} />
      </GroupedRow>
    );
  }

  const canStartSelection =
    !selection.isActive && records.some(({ parentId }) => access.canEdit(parentId));
  return (
    <Screen
      header="tab"
      title={recordText.unsorted}
      layout="fixed"
      actions={
        canStartSelection && (
          <Button
            variant="text"
            label={selectionText.select}
            onPress={() => selection.selectIds([])}
            style={styles.selectButton}
          />
        )
      }
      footer={
        selection.isActive && (
          <SelectionBar
            selection={selection}
            listSelectableIds={() => records.map(({ id }) => id)}
          />
        )
      }
    >
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <UnnamedItemsSection items={unnamedItems} />
            <TagFilter {...tagFilter} />
          </>
        }
      />
    </Screen>
  );
}

function UnnamedItemsSection({ items }: { items: readonly Item[] }): ReactElement | null {
  const [firstItem] = items;
  if (!firstItem) return null;
  return (
    <View style={styles.unnamedSection}>
      <SectionHeading title={unsortedText.toName} />
      <RowGroup>
        <ListRow
          leading={<RecordThumbnail record={firstItem} />}
          title={unsortedText.unnamedCount(items.length)}
          subtitle={unsortedText.toNameDescription}
          hasChevron
          onPress={() => router.navigate(routes.unnamedItems())}
        />
      </RowGroup>
    </View>
  );
}

function EmptyUnsortedScreen(): ReactElement {
  return (
    <Screen header="tab" title={recordText.unsorted}>
      <EmptyState
        icon={Inbox}
        title={unsortedText.emptyTitle}
        message={unsortedText.emptyMessage}
        action={{
          label: itemText.addItem,
          icon: Plus,
          variant: 'secondary',
          onPress: () => router.navigate(routes.newItem()),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectButton: { paddingHorizontal: spacing.md },
  unnamedSection: { gap: spacing.sm, paddingBottom: spacing.sm },
});
