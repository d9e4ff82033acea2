import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@/core/limits';
import type { Item } from '@/core/records';
import { useCurrency } from '@/hooks/useCurrency';
import { useRepositories } from '@/hooks/useRepositories';
import { formatNumber } from '@/i18n/counts';
import { itemText } from '@/i18n/items';
import { AppText, ListRow, RowGroup, Stepper } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { routes } from '@/ui/navigation/routes';
import { NotesRow } from '@/ui/records';
import { spacing } from '@/ui/theme';

interface ItemFieldsCardProps {
  item: Item;
  canEdit: boolean;
}

export function ItemFieldsCard({ item, canEdit }: ItemFieldsCardProps): ReactElement {
  const { quantity, valueCents, notes } = item;
  const hasDetails = valueCents !== null || notes !== '';
  return (
    <RowGroup>
      <QuantityRow item={item} canEdit={canEdit} />
      {notes !== '' && <NotesRow notes={notes} />}
      {valueCents !== null && <ValueRow valueCents={valueCents} quantity={quantity} />}
      {canEdit && !hasDetails && (
        <ListRow
          title={<AppText color="textSecondary">{itemText.addDetails}</AppText>}
          hasChevron
          onPress={() => router.navigate(routes.editItem(item.id))}
        />
      )}
    </RowGroup>
  );
}

function QuantityRow({ item, canEdit }: ItemFieldsCardProps): ReactElement {
  const repositories = useRepositories();

  function saveQuantity(quantity: number): void {
    repositories.items.adjustQuantity(item.id, quantity - item.quantity).catch(showError);
  }

  return (
    <View style={styles.quantityRow}>
      <AppText variant="bodyStrong">{itemText.quantity}</AppText>
      {canEdit ? (
        <Stepper
          label={itemText.quantity}
          value={item.quantity}
          min={0}
          max={LIMITS.quantity}
          onChange={saveQuantity}
        />
      ) : (
        <AppText variant="bodyStrong">{formatNumber(item.quantity)}</AppText>
      )}
    </View>
  );
}

function ValueRow({
  valueCents,
  quantity,
}: {
  valueCents: number;
  quantity: number;
}): ReactElement {
  const { formatMoney } = useCurrency();
  const amount = formatMoney(valueCents);
  const text =
    quantity === 1 ? amount : itemText.valueWithTotal(amount, formatMoney(valueCents * quantity));
  return <ListRow caption={itemText.value} title={<AppText>{text}</AppText>} />;
}

const styles = StyleSheet.create({
  quantityRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
