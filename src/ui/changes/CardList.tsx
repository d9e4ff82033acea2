import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listContentStyle } from '@/ui/components';
import { spacing } from '@/ui/theme';

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualized column of separate cards below `header`, for a `fixed` screen. */
export function CardList<Value>({
  header,
  ...listProps
}: FlashListProps<Value> & { header: ReactNode }): ReactElement {
  return (
    <FlashList
      {...listProps}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
  gap: { height: spacing.md },
});
