import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrency } from '@/hooks/useCurrency';
import { useInventory } from '@/hooks/useInventory';
import { useUnitAccess } from '@/hooks/useUnitAccess';
import { unitMapText } from '@/i18n/map';
import { describeContents } from '@/i18n/records';
import { AppText, Button, Separator } from '@/ui/components';
import { spacing, useIsWideLayout } from '@/ui/theme';

import { createAddAreaAction } from './unitActions';

/** The unit's totals, or the next step while it has no area. */
export function AreaListFooter({ unitId }: { unitId: string }): ReactElement {
  const { formatMoney } = useCurrency();
  const { canEdit } = useUnitAccess(unitId);
  const isWide = useIsWideLayout();
  const totals = useInventory().getTotals(unitId);
  const hasAreas = totals.areaCount > 0;
  const hasRows = hasAreas || totals.containerCount + totals.itemCount > 0;

  return (
    <>
      {hasRows && <Separator />}
      <View style={styles.footer}>
        {!hasAreas && (
          <View>
            <AppText role="heading" variant="heading" style={styles.text}>
              {unitMapText.emptyTitle}
            </AppText>
            <AppText color="textSecondary" style={styles.text}>
              {canEdit ? unitMapText.emptyMessage : unitMapText.emptyViewOnlyMessage}
            </AppText>
          </View>
        )}
        {canEdit && !isWide && (
          <Button
            variant={hasAreas ? 'secondary' : 'primary'}
            icon={Plus}
            {...createAddAreaAction(unitId)}
          />
        )}
        {hasRows && (
          <View>
            <AppText variant="secondary" style={styles.text}>
              {describeContents(totals)}
            </AppText>
            {totals.valueCents > 0 && (
              <AppText variant="label" style={styles.text}>
                {unitMapText.totalValue(formatMoney(totals.valueCents))}
              </AppText>
            )}
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, padding: spacing.lg },
  text: { textAlign: 'center' },
});
