import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/core/records';
import { countRecords } from '@/core/totals';
import { useCurrency } from '@/hooks/useCurrency';
import { unitMapText } from '@/i18n/map';
import { AppText, IconButton } from '@/ui/components';
import { TagFilter } from '@/ui/records';
import { createThemedStyles, spacing } from '@/ui/theme';

interface TagFilterBarProps extends ComponentProps<typeof TagFilter> {
  filteredItems: readonly Item[];
  onClose: () => void;
}

export function TagFilterBar({
  filteredItems,
  onClose,
  ...filter
}: TagFilterBarProps): ReactElement {
  const styles = useStyles();
  const { formatMoney } = useCurrency();
  const valueCents = filter.selectedTag === undefined ? 0 : countRecords(filteredItems).valueCents;
  return (
    <View style={styles.bar}>
      <View style={styles.filter}>
        <TagFilter {...filter} contentStyle={styles.inset} />
        {filter.tags.length === 0 && (
          <AppText variant="secondary" style={styles.inset}>
            {unitMapText.noTags}
          </AppText>
        )}
        {valueCents > 0 && (
          <AppText variant="caption" style={[styles.inset, styles.value]}>
            {unitMapText.tagValue(formatMoney(valueCents))}
          </AppText>
        )}
      </View>
      <IconButton icon={X} label={unitMapText.closeFilter} onPress={onClose} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  filter: { flex: 1, justifyContent: 'center' },
  inset: { paddingLeft: spacing.lg },
  value: { paddingBottom: spacing.xs },
}));
