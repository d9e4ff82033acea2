import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ContainerRow, GroupRow, ItemRow } from '@/core/areaList';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { unitMapText } from '@/i18n/map';
import { describeContainer, describeContents, recordText } from '@/i18n/records';
import { AppText, CheckboxRow, Icon, IconButton, ListRow } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { AreaDot, DirectionsText, LabelId, RecordRow, type Selection } from '@/ui/records';
import { MIN_TOUCH_TARGET, spacing } from '@/ui/theme';

import { AreaMenu } from './AreaMenu';

const CHEVRON_SIZE = 24;
/** Aligns the contents of an area with its name. */
const CHILD_INDENT = 40;

interface RowProps<Row> {
  row: Row;
  isHighlighted: boolean;
  selection: Selection;
  onToggle: (row: GroupRow | ContainerRow) => void;
}

export function GroupListRow({ row, isHighlighted, onToggle }: RowProps<GroupRow>): ReactElement {
  const area = row.record.type === 'area' ? row.record : undefined;
  const hasMenu = area && isHighlighted;
  return (
    <View>
      <ListRow
        aria-expanded={row.isExpanded}
        isSelected={isHighlighted}
        onPress={() => onToggle(row)}
        leading={<AreaDot color={area?.color} />}
        title={
          <View style={hasMenu && styles.besideMenu}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {area?.name ?? recordText.unsorted}
            </AppText>
            <AppText variant="secondary">{describeContents({ ...row, areaCount: 0 })}</AppText>
          </View>
        }
        trailing={<Icon icon={row.isExpanded ? ChevronDown : ChevronRight} size={CHEVRON_SIZE} />}
      />
      {hasMenu && (
        <View style={[styles.accessory, styles.menu]}>
          <AreaMenu area={area} />
        </View>
      )}
    </View>
  );
}

/** The row opens the container; its chevron lists the contents in place. */
export function ContainerListRow({
  row,
  isHighlighted,
  selection,
  onToggle,
}: RowProps<ContainerRow>): ReactElement {
  const { id, labelId, name } = row.record;
  const { canEdit } = useUnitAccess(id);
  const isChecked = selection.selectedIds.has(id);
  const toggleSelection = (): void => selection.toggleId(id);
  const rowProps = {
    testID: 'container-row',
    style: [styles.child, styles.container],
    leading: <LabelId text={labelId} style={styles.label} />,
    title: name !== '' && (
      <AppText variant="bodyStrong" numberOfLines={2}>
        {name}
      </AppText>
    ),
    subtitle: describeContainer(row.record, row.itemCount),
  };

  return (
    <View>
      {selection.isActive ? (
        <CheckboxRow
          {...rowProps}
          isChecked={isChecked}
          isSelected={isChecked}
          onChange={toggleSelection}
        />
      ) : (
        <ListRow
          {...rowProps}
          isSelected={isHighlighted}
          onPress={() => router.navigate(routes.container(id))}
          onLongPress={canEdit ? toggleSelection : undefined}
        />
      )}
      {row.itemCount > 0 && (
        <View style={styles.accessory}>
          <IconButton
            icon={row.isExpanded ? ChevronDown : ChevronRight}
            label={(row.isExpanded ? unitMapText.hideContents : unitMapText.showContents)(labelId)}
            onPress={() => onToggle(row)}
          />
        </View>
      )}
    </View>
  );
}

/** The highlighted row repeats its location, because the rows that hold it may be out of view. */
export function ItemListRow({ row, isHighlighted, selection }: RowProps<ItemRow>): ReactElement {
  return (
    <RecordRow
      record={row.record}
      detail={isHighlighted ? 'location' : 'none'}
      selection={selection}
      isHighlighted={isHighlighted}
      style={[styles.item, row.isInContainer ? styles.grandchild : styles.child]}
    >
      {isHighlighted && <ItemDirections itemId={row.record.id} />}
    </RecordRow>
  );
}

function ItemDirections({ itemId }: { itemId: string }): ReactElement | null {
  const location = useInventory().getLocation(itemId);
  return location ? <DirectionsText location={location} /> : null;
}

const styles = StyleSheet.create({
  child: { paddingLeft: CHILD_INDENT },
  grandchild: { paddingLeft: CHILD_INDENT + spacing.lg },
  container: { paddingRight: MIN_TOUCH_TARGET },
  item: { paddingVertical: spacing.sm },
  label: { maxWidth: '45%' },
  // A sibling of the row, because a button nested in a button is hidden from screen readers.
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
  },
  menu: { right: MIN_TOUCH_TARGET },
  besideMenu: { marginRight: MIN_TOUCH_TARGET - spacing.sm },
});
