import { router } from 'expo-router';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { itemText } from '@/i18n/items';
import { photoText } from '@/i18n/photos';
import { getDisplayName } from '@/i18n/records';
import { AppText, Button, Chip, ChipGroup, PressableOpacity, Screen } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';
import { PhotoSection } from '@/ui/photos/PhotoSection';
import {
  MissingRecordScreen,
  RecordHeaderActions,
  RecordThumbnail,
  useDeleteRecords,
} from '@/ui/records';
import { spacing } from '@/ui/theme';

import { ItemFieldsCard } from './ItemFieldsCard';
import { ItemLocationCard } from './ItemLocationCard';
import { PartialMoveFlow } from './PartialMoveFlow';

const THUMBNAIL_SIZE = 88;
/** A longer name is set smaller, so that the location stays near the top of the screen. */
const MAX_LARGE_NAME_LENGTH = 40;

export function ItemDetailScreen({ itemId }: { itemId: string }): ReactElement {
  const inventory = useInventory();
  const { canEdit } = useUnitAccess(itemId);
  const deletion = useDeleteRecords({ onConfirmed: goBack });
  const [isMovingPart, setIsMovingPart] = useState(false);

  const item = inventory.getRecordOfType('item', itemId);
  const location = inventory.getLocation(itemId);
  if (!item || !location) return <MissingRecordScreen />;

  const movePartAction = {
    label: itemText.moveSome,
    description: itemText.moveSomeDescription(item.quantity),
    icon: Split,
    onPress: () => setIsMovingPart(true),
  };
  return (
    <Screen
      actions={
        <RecordHeaderActions
          record={item}
          editorHref={routes.editItem(itemId)}
          menuActions={[item.quantity > 1 && movePartAction]}
        />
      }
    >
      <ItemHeading item={item} />
      <ItemLocationCard item={item} location={location} canEdit={canEdit} />
      <ItemFieldsCard item={item} canEdit={canEdit} />
      <PhotoSection recordId={itemId} unitId={location.unit.id} />
      {canEdit && (
        <Button
          variant="danger"
          icon={Trash}
          label={itemText.deleteItem}
          onPress={() => deletion.run([item])}
        />
      )}
      {isMovingPart && <PartialMoveFlow item={item} onClose={() => setIsMovingPart(false)} />}
    </Screen>
  );
}

function ItemHeading({ item }: { item: Item }): ReactElement {
  const [photo] = useInventory().listChildren(item.id, 'photo');
  const name = getDisplayName(item);
  const thumbnail = <RecordThumbnail record={item} size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.heading}>
      {photo ? (
        <PressableOpacity
          aria-label={photoText.photoOf(name)}
          onPress={() => router.navigate(routes.photo(photo.id))}
        >
          {thumbnail}
        </PressableOpacity>
      ) : (
        thumbnail
      )}
      <View style={styles.headingText}>
        <AppText
          role="heading"
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'location'}
        >
          {name}
        </AppText>
        {item.tags.length > 0 && (
          <ChipGroup>
            {item.tags.map((tag) => (
              <Chip key={tag} label={tag} />
            ))}
          </ChipGroup>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  headingText: { flex: 1, minHeight: THUMBNAIL_SIZE, justifyContent: 'center', gap: spacing.xs },
});
