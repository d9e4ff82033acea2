import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDestinationName } from '@/core/csv/destinations';
import type { PlannedLocation } from '@/core/csv/plannedLocations';
import type { RejectedRow } from '@/core/csv/preview';
import type { ImportRow } from '@/core/csv/rowReader';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { formatCount } from '@/i18n/counts';
import { reviewText } from '@/i18n/import';
import { REJECTION_TEXT } from '@/i18n/importErrors';
import { recordText } from '@/i18n/records';
import { AppText, CheckboxRow, Icon, ListRow, RowGroup } from '@/ui/components';
import { LocationLine } from '@/ui/records';
import { spacing } from '@/ui/theme';

import { RowTitle } from './RowTitle';
import type { FileUnit } from './useImportReview';

function joinDetails(parts: readonly string[]): string {
  return parts
    .filter((part) => part.trim() !== '')
    .join(' · ')
    .replaceAll('\n', ' · ');
}

interface FileUnitCardProps {
  unit: FileUnit;
  isOnlyUnit: boolean;
  onChange: (unit: FileUnit) => void;
  onEditDestination: () => void;
}

export function FileUnitCard({
  unit,
  isOnlyUnit,
  onChange,
  onEditDestination,
}: FileUnitCardProps): ReactElement {
  const inventory = useInventory();
  return (
    <RowGroup style={styles.card}>
      {!isOnlyUnit && (
        <CheckboxRow
          title={<RowTitle text={unit.name || reviewText.rowsWithoutUnit} />}
          subtitle={formatCount(unit.rowCount, 'item')}
          isChecked={unit.isSelected}
          onChange={(isSelected) => onChange({ ...unit, isSelected })}
        />
      )}
      {unit.isSelected && (
        <ListRow
          icon={isOnlyUnit ? Warehouse : CornerDownRight}
          caption={reviewText.goesTo[unit.destination.kind]}
          title={<RowTitle text={getDestinationName(inventory, unit.destination)} />}
          hasChevron
          onPress={onEditDestination}
        />
      )}
    </RowGroup>
  );
}

export function RejectionRow({ row }: { row: RejectedRow }): ReactElement {
  return (
    <ListRow
      accessible
      leading={<Icon icon={CircleAlert} size={22} color="danger" />}
      title={
        <AppText variant="label" color="danger">
          {reviewText.rejection(row.lineNumber, REJECTION_TEXT[row.reason])}
        </AppText>
      }
      subtitle={
        <AppText variant="secondary" numberOfLines={2}>
          {joinDetails(row.cells)}
        </AppText>
      }
    />
  );
}

interface ItemPreviewRowProps {
  row: ImportRow;
  location: PlannedLocation;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function ItemPreviewRow({
  row,
  location,
  isSelected,
  onChange,
}: ItemPreviewRowProps): ReactElement {
  const { formatMoney } = useCurrency();
  const value = row.valueCents === null ? '' : formatMoney(row.valueCents);
  const details = joinDetails([value, row.tags.join(', '), row.notes]);
  return (
    <CheckboxRow
      title={<RowTitle text={row.name} />}
      subtitle={
        <>
          <LocationLine location={location} />
          {details !== '' && (
            <AppText variant="secondary" numberOfLines={1}>
              {details}
            </AppText>
          )}
        </>
      }
      trailing={
        row.quantity !== 1 && (
          <AppText variant="bodyStrong">{recordText.quantity(row.quantity)}</AppText>
        )
      }
      isChecked={isSelected}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
