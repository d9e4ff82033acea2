import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createLocationResolver } from '@/core/csv/plannedLocations';
import type { RejectedRow } from '@/core/csv/preview';
import type { ImportRow } from '@/core/csv/rowReader';
import { useInventory } from '@/hooks/useInventory';
import { reviewText } from '@/i18n/import';
import { GroupedRow, listContentStyle, SectionHeading } from '@/ui/components';
import { spacing } from '@/ui/theme';

import { LimitBanner } from './LimitBanner';
import { ReviewNotices } from './ReviewNotices';
import { FileUnitCard, ItemPreviewRow, RejectionRow } from './ReviewRows';
import type { FileUnit, ImportReview } from './useImportReview';

const COLLAPSED_REJECTION_COUNT = 5;

type Entry =
  | { type: 'notices' | 'rejectionHeading' | 'itemHeading' }
  | { type: 'unit'; unit: FileUnit }
  | { type: 'rejection'; row: RejectedRow }
  | { type: 'item'; row: ImportRow };

function listEntries(units: FileUnit[], rejectedRows: RejectedRow[], rows: ImportRow[]): Entry[] {
  const sections: Entry[][] = [
    units.map((unit) => ({ type: 'unit', unit })),
    [{ type: 'notices' }],
    rejectedRows.length > 0 ? [{ type: 'rejectionHeading' }] : [],
    rejectedRows.map((row) => ({ type: 'rejection', row })),
    rows.length > 0 ? [{ type: 'itemHeading' }] : [],
    rows.map((row) => ({ type: 'item', row })),
  ];
  return sections.flat();
}

function getEntryKey(entry: Entry): string {
  if (entry.type === 'unit') return `unit:${entry.unit.name}`;
  return 'row' in entry ? String(entry.row.lineNumber) : entry.type;
}

interface ReviewListProps {
  review: ImportReview;
  isDisabled: boolean;
  rejectedRows: RejectedRow[];
  onEditDestination: (unit: FileUnit) => void;
}

export function ReviewList({
  review,
  isDisabled,
  rejectedRows,
  onEditDestination,
}: ReviewListProps): ReactElement {
  const { units, visibleRows, plans, itemCount, limitProblem } = review;
  const inventory = useInventory();
  const [rejectionCount, setRejectionCount] = useState(COLLAPSED_REJECTION_COUNT);
  const resolveLocation = useMemo(
    () => createLocationResolver(inventory, plans),
    [inventory, plans],
  );
  const entries = useMemo(
    () => listEntries(units, rejectedRows.slice(0, rejectionCount), visibleRows),
    [units, rejectedRows, rejectionCount, visibleRows],
  );

  const isAllSelected = itemCount === visibleRows.length;
  const toggleAllAction = {
    label: isAllSelected ? reviewText.selectNone : reviewText.selectAll,
    onPress: () => review.setRowsSelected(visibleRows, !isAllSelected),
  };
  const showAllAction = { label: reviewText.showAll, onPress: () => setRejectionCount(Infinity) };

  function renderEntry({ item: entry, index }: { item: Entry; index: number }): ReactElement {
    const position = {
      isFirst: entries[index - 1]?.type !== entry.type,
      isLast: entries[index + 1]?.type !== entry.type,
    };
    switch (entry.type) {
      case 'unit':
        return (
          <FileUnitCard
            unit={entry.unit}
            isOnlyUnit={units.length === 1}
            onChange={review.updateUnit}
            onEditDestination={() => onEditDestination(entry.unit)}
          />
        );
      case 'notices':
        return <ReviewNotices review={review} />;
      case 'rejectionHeading':
        return (
          <SectionHeading
            title={reviewText.rejected(rejectedRows.length)}
            action={rejectedRows.length > rejectionCount ? showAllAction : undefined}
            style={styles.section}
          />
        );
      case 'rejection':
        return (
          <GroupedRow {...position} style={position.isLast && styles.section}>
            <RejectionRow row={entry.row} />
          </GroupedRow>
        );
      case 'itemHeading':
        return (
          <SectionHeading
            title={reviewText.selected(itemCount, visibleRows.length)}
            action={toggleAllAction}
            style={styles.section}
          />
        );
      case 'item':
        return (
          <GroupedRow {...position}>
            <ItemPreviewRow
              row={entry.row}
              location={resolveLocation(entry.row)}
              isSelected={!review.excludedRows.has(entry.row)}
              onChange={(isSelected) => review.setRowsSelected([entry.row], isSelected)}
            />
          </GroupedRow>
        );
    }
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        limitProblem && (
          <LimitBanner
            problem={limitProblem}
            advice={
              limitProblem.code === 'plan_limit'
                ? reviewText.unitLimitAdvice
                : reviewText.itemLimitAdvice
            }
          />
        )
      }
      ListHeaderComponentStyle={styles.section}
      pointerEvents={isDisabled ? 'none' : 'auto'}
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: spacing.md },
});
