import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { MoneyFormatter } from '@/core/money';
import { formatValue, reportText } from '@/i18n/report';
import { AppText, ListRow } from '@/ui/components';
import { AreaDot, LabelId } from '@/ui/records';
import { createThemedStyles, spacing } from '@/ui/theme';

import type { TotalsRowData } from './totalsRows';

/** The value moves to its own line rather than leave the name less than this. */
const MIN_NAME_WIDTH = 130;

interface TotalsRowProps {
  row: TotalsRowData;
  formatMoney: MoneyFormatter;
}

export function TotalsRow({ row, formatMoney }: TotalsRowProps): ReactElement {
  const styles = useStyles();
  const { kind, name, labelId, color, totals } = row;
  const variant = kind === 'container' ? 'body' : 'bodyStrong';
  return (
    <ListRow
      icon={kind === 'tag' ? Tag : undefined}
      leading={kind === 'area' ? <AreaDot color={color} /> : undefined}
      style={kind !== 'tag' && styles[kind]}
      title={
        <View style={styles.line}>
          <View style={styles.subject}>
            <View style={styles.line}>
              {labelId !== undefined && <LabelId text={labelId} />}
              <AppText variant={variant} numberOfLines={2} style={styles.text}>
                {name}
              </AppText>
            </View>
            <AppText variant="secondary">{reportText.itemCount(totals.itemCount)}</AppText>
          </View>
          <AppText
            variant={variant}
            color={totals.valueCents === null ? 'textSecondary' : 'textPrimary'}
            style={styles.text}
          >
            {formatValue(totals.valueCents, formatMoney)}
          </AppText>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: { backgroundColor: colors.surfaceMuted },
  container: { paddingLeft: spacing.lg + spacing.xl },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  subject: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
  text: { flexShrink: 1 },
}));
