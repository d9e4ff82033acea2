import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDestinationKey, getDestinationName, type Destination } from '@/core/csv/destinations';
import type { UnitPlan } from '@/core/csv/importPlan';
import { PLAN_LIMITS } from '@/core/plans';
import { useInventory } from '@/hooks/useInventory';
import { reviewText } from '@/i18n/import';
import { RadioRow, Sheet } from '@/ui/components';
import { useEditableUnits } from '@/ui/records';

import { RowTitle } from './RowTitle';

interface DestinationSheetProps {
  newUnitName: string;
  /** The other new units of the import are destinations too. */
  plans: readonly UnitPlan[];
  selected: Destination;
  onSelect: (destination: Destination) => void;
  onClose: () => void;
}

export function DestinationSheet({
  newUnitName,
  plans,
  selected,
  onSelect,
  onClose,
}: DestinationSheetProps): ReactElement {
  const inventory = useInventory();
  const editableUnits = useEditableUnits();
  const plannedNames = plans
    .filter((plan) => plan.unitId === undefined)
    .slice(0, PLAN_LIMITS.premium.unitCount)
    .map((plan) => plan.unit.name);
  const destinations: Destination[] = [
    ...editableUnits.map(({ id }) => ({ kind: 'existing' as const, unitId: id })),
    ...[newUnitName, ...plannedNames].map((name) => ({ kind: 'new' as const, name })),
  ];
  const destinationsByKey = new Map(
    destinations.map((option) => [getDestinationKey(option), option]),
  );

  return (
    <Sheet isVisible layout="rows" title={reviewText.chooseDestination} onClose={onClose}>
      <View role="radiogroup" aria-label={reviewText.chooseDestination}>
        {[...destinationsByKey].map(([key, destination]) => (
          <RadioRow
            key={key}
            title={<RowTitle text={getDestinationName(inventory, destination)} />}
            subtitle={reviewText.destinationKinds[destination.kind]}
            isSelected={key === getDestinationKey(selected)}
            onPress={() => {
              onSelect(destination);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
