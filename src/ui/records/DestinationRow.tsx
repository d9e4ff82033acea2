import type { ReactElement } from 'react';

import type { Destination } from '@/core/destinations';
import { AppText, RadioRow } from '@/ui/components';

import { LocationLine } from './LocationLine';

interface DestinationRowProps {
  destination: Destination;
  /** `name` shows the unit alone, for records whose parent is always a unit. */
  unitDisplay: 'none' | 'subtitle' | 'name';
  isSelected: boolean;
  onSelect: (id: string) => void;
}

export function DestinationRow({
  destination: { id, location },
  unitDisplay,
  isSelected,
  onSelect,
}: DestinationRowProps): ReactElement {
  const details = [location.container?.name, unitDisplay === 'subtitle' && location.unit.name]
    .filter(Boolean)
    .join(' · ');
  return (
    <RadioRow
      title={unitDisplay === 'name' ? location.unit.name : <LocationLine location={location} />}
      subtitle={
        details !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {details}
          </AppText>
        )
      }
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    />
  );
}
