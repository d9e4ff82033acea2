import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Destination } from '@/core/destinations';
import { AppText, RadioRow } from '@/ui/components';
import { spacing } from '@/ui/theme';

import { LocationLine } from './LocationLine';

interface DestinationRowProps {
  destination: Destination;
  /** `name` shows the unit alone, for records whose parent is always a unit. */
  unitDisplay: 'none' | 'subtitle' | 'name';
  /** Shows a container as a child of the area listed above it. */
  isIndented?: boolean;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

export function DestinationRow({
  destination: { id, location },
  unitDisplay,
  isIndented = false,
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
      style={isIndented && styles.indented}
    />
  );
}

const styles = StyleSheet.create({ indented: { paddingLeft: spacing.lg + spacing.xxl } });
