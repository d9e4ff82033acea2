import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Container, Item, RecordLocation } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { locationText } from '@/i18n/records';
import { AppText, Button, ButtonRow, Card, Icon, PressableOpacity } from '@/ui/components';
import { MiniMap } from '@/ui/map/MiniMap';
import { routes } from '@/ui/navigation/routes';
import { DirectionsText, LabelId, LocationLine, MovePicker } from '@/ui/records';
import { MIN_TOUCH_TARGET, spacing } from '@/ui/theme';

interface ItemLocationCardProps {
  item: Item;
  location: RecordLocation;
  canEdit: boolean;
}

export function ItemLocationCard({ item, location, canEdit }: ItemLocationCardProps): ReactElement {
  const { unit, area, container } = location;
  const areas = useInventory().listChildren(unit.id, 'area');
  const [isMoving, setIsMoving] = useState(false);
  return (
    <Card>
      <View style={styles.columns}>
        <View style={styles.text}>
          <AppText variant="caption" numberOfLines={2}>
            {locationText.storedIn(unit.name)}
          </AppText>
          <LocationLine location={{ unit, area }} size="large" />
          <DirectionsText location={location} />
          {container && <ContainerLink container={container} />}
        </View>
        {area && (
          <MiniMap unit={unit} areas={areas} highlightedAreaId={area.id} width={88} height={124} />
        )}
      </View>
      {(area || canEdit) && (
        <ButtonRow>
          {area && (
            <Button
              variant="secondary"
              label={locationText.showOnMap}
              onPress={() => router.navigate(routes.unit(unit.id, item.id))}
            />
          )}
          {canEdit && (
            <Button
              variant="secondary"
              label={locationText.move}
              onPress={() => setIsMoving(true)}
            />
          )}
        </ButtonRow>
      )}
      <MovePicker isVisible={isMoving} records={[item]} onClose={() => setIsMoving(false)} />
    </Card>
  );
}

function ContainerLink({ container }: { container: Container }): ReactElement {
  return (
    <PressableOpacity
      aria-label={locationText.openContainer(container.labelId)}
      onPress={() => router.navigate(routes.container(container.id))}
      style={styles.containerLink}
    >
      <View style={styles.containerNames}>
        <LabelId text={container.labelId} size="medium" />
        {container.name !== '' && (
          <AppText variant="secondary" numberOfLines={1}>
            {container.name}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  containerLink: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
    paddingVertical: spacing.sm,
  },
  containerNames: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
});
