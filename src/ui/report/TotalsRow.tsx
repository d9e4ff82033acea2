import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoneyFormatter } from '@/core/money';
import { recordText } from '@/i18n/records';
import { reportText } from '@/i18n/report';
import { AppText, ListRow } from '@/ui/components';
import { AreaDot, LabelId } from '@/ui/records';
import { createThemedStyles, spacing } from '@/ui/theme';

import type { TotalsRowData } from './totalsRows';

interface TotalsRowProps {
  row: TotalsRowData;
  formatMoney: MoneyFormatter;
}

export function TotalsRow({ row, formatMoney }: TotalsRowProps): ReactElement {
  const styles = useStyles();
  const { itemCount, valueCents } = row.totals;
  const subtitle = reportText.itemCount(itemCount);
  const variant = row.kind === 'container' ? 'body' : 'bodyStrong';
  const value = (
    <AppText variant={variant} color={valueCents === 0 ? 'textSecondary' : 'textPrimary'}>
      {formatMoney(valueCents)}
    </AppText>
  );
  const renderName = (name: string): ReactElement => (
    <AppText variant={variant} numberOfLines={2} style={styles.name}>
      {name}
    </AppText>
  );

  switch (row.kind) {
    case 'tag':
      return (
        <ListRow icon={Tag} title={renderName(row.tag)} subtitle={subtitle} trailing={value} />
      );
    case 'area':
      return (
        <ListRow
          leading={<AreaDot color={row.area?.color} />}
          title={renderName(row.area?.name ?? recordText.unsorted)}
          subtitle={subtitle}
          trailing={value}
          style={styles.areaRow}
        />
      );
    case 'container':
      return (
        <ListRow
          title={
            <View style={styles.containerTitle}>
              {row.container && <LabelId text={row.container.labelId} />}
              {renderName(row.container?.name ?? reportText.looseItems)}
            </View>
          }
          subtitle={subtitle}
          trailing={value}
          style={styles.containerRow}
        />
      );
  }
}

const useStyles = createThemedStyles((colors) => ({
  areaRow: { backgroundColor: colors.surfaceMuted },
  containerRow: { paddingLeft: spacing.lg + spacing.xl },
  containerTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
