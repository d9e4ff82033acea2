import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { itemText } from '@/i18n/items';
import { Button, Screen } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';
import { PhotoSection } from '@/ui/photos/PhotoSection';
import { MissingRecordScreen, RecordHeaderActions, useDeleteRecords } from '@/ui/records';

import { ItemFieldsCard } from './ItemFieldsCard';
import { ItemHeading } from './ItemHeading';
import { ItemLocationCard } from './ItemLocationCard';
import { PartialMoveFlow } from './PartialMoveFlow';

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
    description: itemText.moveSomeDescription,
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
