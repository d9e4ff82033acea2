import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Container, RecordLocation } from '@/core/records';
import { countRecords } from '@/core/totals';
import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { containerText } from '@/i18n/containers';
import { itemText } from '@/i18n/items';
import { locationText, selectionText } from '@/i18n/records';
import {
  BottomBar,
  Button,
  GroupedRow,
  listContentStyle,
  Screen,
  SectionHeading,
} from '@/ui/components';
import { listBulkEntryActions } from '@/ui/items/bulkEntryActions';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';
import { PhotoSection } from '@/ui/photos/PhotoSection';
import {
  MissingRecordScreen,
  MovePicker,
  RecordHeaderActions,
  RecordRow,
  SelectionBar,
  TagFilter,
  useDeleteRecords,
  useSelection,
  useTagFilter,
} from '@/ui/records';
import { spacing } from '@/ui/theme';

import { createBulkContainersAction } from './bulkContainersAction';
import { ContainerSummary } from './ContainerSummary';
import { EmptyContainerCard } from './EmptyContainerCard';

export function ContainerDetailScreen({ containerId }: { containerId: string }): ReactElement {
  const inventory = useInventory();
  const container = inventory.getRecordOfType('container', containerId);
  const location = container && inventory.getLocation(container.parentId);
  if (!container || !location) return <MissingRecordScreen />;
  return <ContainerDetail container={container} location={location} />;
}

interface ContainerDetailProps {
  container: Container;
  location: RecordLocation;
}

function ContainerDetail({ container, location }: ContainerDetailProps): ReactElement {
  const inventory = useInventory();
  const { canEdit } = useUnitAccess(container.id);
  const { formatMoney } = useCurrency();
  const selection = useSelection();
  const deletion = useDeleteRecords({ onConfirmed: goBack });
  const { filteredItems: items, ...tagFilter } = useTagFilter(
    inventory.listChildren(container.id, 'item'),
  );

  const { valueCents } = countRecords(items);
  const canStartSelection = canEdit && items.length > 0 && !selection.isActive;
  const hasPhotos = inventory.listChildren(container.id, 'photo').length > 0;
  const photoSection = <PhotoSection recordId={container.id} unitId={location.unit.id} />;
  const menuActions = [
    ...listBulkEntryActions(container.id, router.navigate),
    createBulkContainersAction(container.parentId, router.navigate),
  ];

  return (
    <Screen
      layout="fixed"
      actions={
        <RecordHeaderActions
          record={container}
          editorHref={routes.editContainer(container.id)}
          menuActions={menuActions}
        />
      }
      footer={
        selection.isActive ? (
          <SelectionBar selection={selection} listSelectableIds={() => items.map(({ id }) => id)} />
        ) : (
          canEdit && <ContainerActions container={container} />
        )
      }
    >
      <FlashList
        data={items}
        keyExtractor={({ id }) => id}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
            <RecordRow record={item} selection={selection} />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ContainerSummary container={container} location={location} />
            {hasPhotos && photoSection}
            <View>
              <SectionHeading
                title={containerText.contents(
                  items.length,
                  valueCents > 0 ? formatMoney(valueCents) : undefined,
                )}
                action={
                  canStartSelection
                    ? { label: selectionText.select, onPress: () => selection.selectIds([]) }
                    : undefined
                }
                style={styles.contentsHeading}
              />
              <TagFilter {...tagFilter} />
            </View>
          </View>
        }
        ListEmptyComponent={<EmptyContainerCard containerId={container.id} canEdit={canEdit} />}
        ListFooterComponent={
          <View style={styles.footer}>
            {!hasPhotos && photoSection}
            {canEdit && (
              <Button
                variant="danger"
                icon={Trash}
                label={containerText.deleteContainer}
                onPress={() => deletion.run([container])}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

function ContainerActions({ container }: { container: Container }): ReactElement {
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <BottomBar>
        <Button variant="secondary" label={locationText.move} onPress={() => setIsMoving(true)} />
        <Button
          icon={Plus}
          label={itemText.addItem}
          onPress={() => router.navigate(routes.newItem(container.id))}
        />
      </BottomBar>
      <MovePicker isVisible={isMoving} records={[container]} onClose={() => setIsMoving(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  // Keeps the touch target of Select above the tag filter that it overlaps.
  contentsHeading: { zIndex: 1 },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
