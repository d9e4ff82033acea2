import { router } from 'expo-router';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Search from 'lucide-react-native/icons/search';
import { memo, useMemo, useState, type ReactElement } from 'react';

import type { Inventory } from '@/core/inventory';
import type { Unit } from '@/core/records';
import { useInventoryWhileFocused } from '@/hooks/useInventoryWhileFocused';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { mapText, unitMapText } from '@/i18n/map';
import { IconButton, Screen } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';
import { MissingRecordScreen, SelectionBar, useSelection, useTagFilter } from '@/ui/records';
import { SyncStatusChip } from '@/ui/sync/SyncStatusChip';
import { useIsWideLayout } from '@/ui/theme';

import { AddActionsBar } from './AddActionsBar';
import { AreaList } from './AreaList';
import { AreaListFooter } from './AreaListFooter';
import { BottomSheetLayout } from './BottomSheetLayout';
import { SideBySideLayout } from './SideBySideLayout';
import { TagFilterBar } from './TagFilterBar';
import { UnitMap } from './UnitMap';
import { UnitMenu } from './UnitMenu';
import { useAreaList } from './useAreaList';
import { ViewOnlyBar } from './ViewOnlyBar';

interface UnitMapScreenProps {
  unitId: string;
  /** The id of any record in the unit. */
  highlightId?: string;
}

export function UnitMapScreen({ unitId, highlightId = unitId }: UnitMapScreenProps): ReactElement {
  const inventory = useInventoryWhileFocused();
  const unit = inventory.getRecordOfType('unit', unitId);
  if (!unit) return <MissingRecordScreen />;
  return (
    <UnitBrowser key={highlightId} inventory={inventory} unit={unit} highlightId={highlightId} />
  );
}

interface UnitBrowserProps {
  inventory: Inventory;
  unit: Unit;
  highlightId: string;
}

/** Memoized so that a save on a screen that covers it renders neither the map nor the list. */
const UnitBrowser = memo(function UnitBrowser({
  inventory,
  unit,
  highlightId,
}: UnitBrowserProps): ReactElement {
  const isWide = useIsWideLayout();
  const { canEdit } = useUnitAccess(unit.id);
  const selection = useSelection();

  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterableItems = useMemo(
    () =>
      isFilterOpen
        ? inventory.listDescendants(unit.id).filter((record) => record.type === 'item')
        : [],
    [inventory, unit.id, isFilterOpen],
  );
  const tagFilter = useTagFilter(filterableItems);
  const list = useAreaList(inventory, unit, highlightId, tagFilter.selectedTag);

  // A filtered container also holds items without the tag, so "Select all" leaves it out.
  const listSelectableIds = (): string[] =>
    list.rows
      .filter(({ type }) => type === 'item' || (type === 'container' && !tagFilter.selectedTag))
      .map(({ record }) => record.id);

  function startSelection(): void {
    list.showContents();
    selection.selectIds([]);
  }

  const isMapEmpty = inventory.getTotals(unit.id).areaCount === 0;
  const map = <UnitMap unit={unit} areas={inventory.listChildren(unit.id, 'area')} list={list} />;
  const areaList = (
    <>
      {isFilterOpen && <TagFilterBar {...tagFilter} onClose={() => setIsFilterOpen(false)} />}
      {/* A new key resets the scroll position for each tag. */}
      <AreaList
        key={tagFilter.selectedTag}
        list={list}
        selection={selection}
        footer={<AreaListFooter unitId={unit.id} />}
      />
    </>
  );
  const editBar = selection.isActive ? (
    <SelectionBar selection={selection} listSelectableIds={listSelectableIds} />
  ) : (
    <AddActionsBar location={list.activeLocation} isMapEmpty={isMapEmpty} />
  );
  const actionBar = canEdit ? editBar : <ViewOnlyBar />;

  return (
    <Screen
      layout="fullWidth"
      title={unit.name}
      footer={!isWide && actionBar}
      actions={
        <>
          {isWide && <SyncStatusChip />}
          <IconButton
            icon={Search}
            label={unitMapText.search}
            onPress={() => router.navigate(routes.unitSearch(unit.id))}
          />
          {canEdit && (
            <IconButton
              icon={PencilRuler}
              label={mapText.editLayout}
              onPress={() => router.navigate(routes.editLayout(unit.id))}
            />
          )}
          <UnitMenu
            location={list.activeLocation}
            onSelect={startSelection}
            onFilter={() => setIsFilterOpen(true)}
          />
        </>
      }
    >
      {isWide ? (
        <SideBySideLayout map={map} list={areaList} actionBar={actionBar} />
      ) : (
        <BottomSheetLayout
          unitSize={unit}
          isListTall={isMapEmpty || isFilterOpen}
          map={map}
          list={areaList}
          isListFocused={selection.isActive}
        />
      )}
    </Screen>
  );
});
