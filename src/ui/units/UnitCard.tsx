import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getFloorCoverage } from '@/core/layout/floor';
import { clamp } from '@/core/layout/snapping';
import type { Unit } from '@/core/records';
import { unitGrantsDocument } from '@/db/documents';
import { useInventory } from '@/hooks/useInventory';
import { usePreferences } from '@/hooks/usePreferences';
import { useRecordStore } from '@/hooks/useRecordStore';
import { useStoreDocument } from '@/hooks/useStoreDocument';
import { formatSize } from '@/i18n/measurement';
import { unitsText } from '@/i18n/units';
import { isUnitLocalOnly } from '@/services/sync';
import { AppText, Chip, ListRow, RowGroup } from '@/ui/components';
import { MiniMap } from '@/ui/map/MiniMap';
import { routes } from '@/ui/navigation/routes';
import { spacing } from '@/ui/theme';

const MAP_WIDTH = 82;
const NARROW_MAP_WIDTH = 52;
const NARROW_WINDOW_WIDTH = 360;
const MIN_MAP_HEIGHT = 64;
const MAX_MAP_HEIGHT = 110;

export function UnitCard({ unit }: { unit: Unit }): ReactElement {
  const { lengthUnit } = usePreferences();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const store = useRecordStore();
  const inventory = useInventory();
  const grant = useStoreDocument(unitGrantsDocument)[unit.id];
  const isDeviceOnly = useSyncExternalStore(store.subscribe, () => isUnitLocalOnly(store, unit.id));

  const areas = inventory.listChildren(unit.id, 'area');
  const size = formatSize(unit.widthFt, unit.lengthFt, lengthUnit);
  const floorUse =
    areas.length === 0
      ? unitsText.noAreas
      : unitsText.floorUsed(100 * getFloorCoverage(unit, areas));
  const mapWidth = windowWidth / fontScale < NARROW_WINDOW_WIDTH ? NARROW_MAP_WIDTH : MAP_WIDTH;
  const proportionalHeight = Math.round((mapWidth * unit.lengthFt) / unit.widthFt);
  const mapHeight = clamp(proportionalHeight, MIN_MAP_HEIGHT, MAX_MAP_HEIGHT);

  return (
    <RowGroup>
      <ListRow
        hasChevron
        onPress={() => router.navigate(routes.unit(unit.id))}
        style={styles.row}
        leading={<MiniMap unit={unit} areas={areas} width={mapWidth} height={mapHeight} />}
        title={
          <AppText variant="heading" numberOfLines={2}>
            {unit.name}
          </AppText>
        }
        subtitle={
          <>
            <AppText variant="secondary">
              {unitsText.summary(size, inventory.getTotals(unit.id).itemCount)}
            </AppText>
            {grant && (grant.access !== 'owner' || grant.memberCount > 0) ? (
              <Chip icon={Users} label={unitsText.shared(grant.access, grant.memberCount)} />
            ) : (
              <AppText variant="secondary">{floorUse}</AppText>
            )}
            {isDeviceOnly && <Chip icon={Smartphone} label={unitsText.deviceOnly} />}
          </>
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
