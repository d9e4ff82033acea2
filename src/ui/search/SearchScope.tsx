import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unit } from '@/core/records';
import { recentLocationsDocument } from '@/db/documents';
import { useInventory } from '@/hooks/useInventory';
import { useStoreDocument } from '@/hooks/useStoreDocument';
import { searchText } from '@/i18n/search';
import { ActionSheet, IconButton, SegmentedControl } from '@/ui/components';
import { spacing } from '@/ui/theme';

export interface SearchScope {
  units: readonly Unit[];
  /** The unit that the toggle offers. Undefined when there is no unit. */
  offeredUnit: Unit | undefined;
  /** Undefined while all units are searched. */
  selectedUnit: Unit | undefined;
  selectUnit: (unitId: string) => void;
  selectAllUnits: () => void;
}

/** Without an `initialUnitId`, searches all units and offers the most recently used one. */
export function useSearchScope(initialUnitId: string | undefined): SearchScope {
  const inventory = useInventory();
  const [recentLocationId] = useStoreDocument(recentLocationsDocument);
  const [unitId, setUnitId] = useState(initialUnitId);
  const [isUnitSelected, setIsUnitSelected] = useState(initialUnitId !== undefined);

  const units = inventory.listUnits();
  const offeredUnit = inventory.getLocation(unitId ?? recentLocationId ?? '')?.unit ?? units[0];
  return {
    units,
    offeredUnit,
    selectedUnit: isUnitSelected ? offeredUnit : undefined,
    selectUnit(selectedUnitId) {
      setUnitId(selectedUnitId);
      setIsUnitSelected(true);
    },
    selectAllUnits: () => setIsUnitSelected(false),
  };
}

export function SearchScopeToggle({ scope }: { scope: SearchScope }): ReactElement | null {
  const { units, offeredUnit, selectedUnit, selectUnit, selectAllUnits } = scope;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!offeredUnit) return null;

  return (
    <View style={styles.row}>
      <View style={styles.toggle}>
        <SegmentedControl
          label={searchText.scope}
          options={[
            { value: offeredUnit.id, label: offeredUnit.name },
            { value: null, label: searchText.allUnits },
          ]}
          value={selectedUnit?.id ?? null}
          onChange={(unitId) => (unitId === null ? selectAllUnits() : selectUnit(unitId))}
        />
      </View>
      {selectedUnit && units.length > 1 && (
        <IconButton
          icon={ChevronsUpDown}
          label={searchText.changeUnit}
          variant="outlined"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <ActionSheet
        isVisible={isPickerOpen}
        title={searchText.scope}
        actions={units.map((unit) => ({ label: unit.name, onPress: () => selectUnit(unit.id) }))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  toggle: { flex: 1 },
});
