import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MoneyFormatter } from '@/core/money';
import type { UnitReport } from '@/core/report/unitReport';
import { formatValue, reportText } from '@/i18n/report';
import { AppText, Card, Separator } from '@/ui/components';
import { MiniMap } from '@/ui/map/MiniMap';
import { spacing } from '@/ui/theme';

interface ReportSummaryProps {
  report: UnitReport;
  formatMoney: MoneyFormatter;
  note: string;
}

export function ReportSummary({ report, formatMoney, note }: ReportSummaryProps): ReactElement {
  const { unit, areas, totals } = report;
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="caption" numberOfLines={2}>
            {reportText.totalValueIn(unit.name)}
          </AppText>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {formatValue(totals.valueCents, formatMoney)}
          </AppText>
          <AppText variant="bodyMedium">{reportText.itemCount(totals.itemCount)}</AppText>
          {totals.unvaluedItemCount > 0 && (
            <AppText variant="secondary">{reportText.unvalued(totals.unvaluedItemCount)}</AppText>
          )}
        </View>
        <MiniMap unit={unit} areas={areas} width={72} height={100} />
      </View>
      <Separator />
      <AppText variant="secondary">{note}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
