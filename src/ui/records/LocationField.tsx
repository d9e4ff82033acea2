import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveDestinations, type Destination, type PlaceableType } from '@/core/destinations';
import { recentLocationsDocument } from '@/db/documents';
import { useInventory } from '@/hooks/useInventory';
import { useRecordStore } from '@/hooks/useRecordStore';
import { locationText } from '@/i18n/records';
import { AppText, ListRow, RowGroup } from '@/ui/components';
import { spacing } from '@/ui/theme';

import { DestinationRow } from './DestinationRow';
import { LocationPicker } from './LocationPicker';
import { useEditableUnits } from './useEditableUnits';

const MAX_SUGGESTION_COUNT = 2;

export interface LocationChoice {
  recordType: PlaceableType;
  /** Undefined when this account has no unit that it may edit. */
  destination: Destination | undefined;
  suggestions: readonly Destination[];
  selectDestination: (id: string) => void;
}

/** Holds the location of a new record: `requestedId` if it is usable, otherwise a recent one. */
export function useLocationChoice(recordType: PlaceableType, requestedId?: string): LocationChoice {
  const store = useRecordStore();
  const inventory = useInventory();
  const units = useEditableUnits();
  const [selectedId, setSelectedId] = useState(requestedId);
  // Read once, so that the rows keep their order while the user saves one record after another.
  const [suggestedIds, setSuggestedIds] = useState(() => {
    const recentIds = store.getDocument(recentLocationsDocument);
    return requestedId === undefined ? recentIds : [requestedId, ...recentIds];
  });

  const candidateIds = [...suggestedIds, ...units.map((unit) => unit.id)];
  const suggestions = resolveDestinations(inventory, units, recordType, candidateIds).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  function selectDestination(id: string): void {
    setSelectedId(id);
    if (!suggestions.some((suggestion) => suggestion.id === id)) {
      setSuggestedIds([id, ...suggestedIds]);
    }
  }

  const destination = suggestions.find(({ id }) => id === selectedId) ?? suggestions[0];
  return { recordType, destination, suggestions, selectDestination };
}

/** The "Where" section of a form: the likely locations, and the picker for all others. */
export function LocationField({ choice }: { choice: LocationChoice }): ReactElement {
  const { recordType, destination, suggestions, selectDestination } = choice;
  const hasSeveralUnits = useInventory().listUnits().length > 1;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{locationText.where}</AppText>
      <RowGroup role="radiogroup" aria-label={locationText.where}>
        {suggestions.map((suggestion) => (
          <DestinationRow
            key={suggestion.id}
            destination={suggestion}
            unitDisplay={hasSeveralUnits ? 'subtitle' : 'none'}
            isSelected={suggestion === destination}
            onSelect={selectDestination}
          />
        ))}
        <ListRow
          icon={Ellipsis}
          title={<AppText>{locationText.elsewhere}</AppText>}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <LocationPicker
        isVisible={isPickerOpen}
        recordType={recordType}
        selectedId={destination?.id}
        onSelect={selectDestination}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
