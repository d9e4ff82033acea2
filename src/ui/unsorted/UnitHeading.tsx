import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Totals } from '@/core/inventory';
import type { Unit } from '@/core/records';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { describeContents } from '@/i18n/records';
import { ActionRow, AppText, RowGroup, SectionHeading } from '@/ui/components';
import { SCAN_TO_PLACE_ACTION, ScanAreaPicker } from '@/ui/scan/ScanAreaPicker';
import { spacing } from '@/ui/theme';

interface UnitHeadingProps {
  unit: Unit;
  /** Counts the records that are listed under the heading. */
  totals: Totals;
}

export function UnitHeading({ unit, totals }: UnitHeadingProps): ReactElement {
  const { canEdit } = useUnitAccess(unit.id);
  const { areaCount } = useInventory().getTotals(unit.id);
  const [isAreaPickerOpen, setIsAreaPickerOpen] = useState(false);

  return (
    <View style={styles.heading}>
      <SectionHeading title={unit.name} />
      <AppText variant="caption">{describeContents(totals)}</AppText>
      {canEdit && areaCount > 0 && totals.containerCount > 0 && (
        <RowGroup style={styles.action}>
          <ActionRow
            {...SCAN_TO_PLACE_ACTION}
            hasChevron
            onPress={() => setIsAreaPickerOpen(true)}
          />
        </RowGroup>
      )}
      {isAreaPickerOpen && (
        <ScanAreaPicker unitId={unit.id} onClose={() => setIsAreaPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  action: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
