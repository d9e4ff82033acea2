import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findUsedLabelIds } from '@/core/labels/labelIdSequence';
import { useInventory } from '@/hooks/useInventory';
import { bulkContainersText } from '@/i18n/bulk';
import { AppText, Banner, Card } from '@/ui/components';
import { LabelId } from '@/ui/records';
import { spacing } from '@/ui/theme';

/** Shows the first and last of `labelIds`, and warns of those that are already in use. */
export function LabelIdRange({ labelIds }: { labelIds: readonly string[] }): ReactElement {
  const inventory = useInventory();
  // Read once, so that the saved containers do not show as duplicates while the form closes.
  const [existingContainers] = useState(() => inventory.listRecords('container'));
  const usedLabelIds = findUsedLabelIds(labelIds, existingContainers);
  const [firstLabelId, ...otherLabelIds] = labelIds;
  const lastLabelId = otherLabelIds.at(-1);

  return (
    <>
      <Card style={styles.card}>
        {firstLabelId !== undefined && (
          <View accessible style={styles.range}>
            <LabelId text={firstLabelId} size="large" />
            {lastLabelId !== undefined && (
              <>
                <AppText variant="bodyMedium">{bulkContainersText.rangeSeparator}</AppText>
                <LabelId text={lastLabelId} size="large" />
              </>
            )}
          </View>
        )}
        <AppText variant="secondary" style={styles.hint}>
          {labelIds.length === 0 ? bulkContainersText.rangePrompt : bulkContainersText.rangeHint}
        </AppText>
      </Card>
      {usedLabelIds[0] !== undefined && (
        <Banner
          tone="warning"
          title={bulkContainersText.usedTitle(usedLabelIds.length)}
          message={bulkContainersText.usedMessage(usedLabelIds[0])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 116, justifyContent: 'center' },
  range: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  hint: { textAlign: 'center' },
});
