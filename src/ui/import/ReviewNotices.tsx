import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reviewText } from '@/i18n/import';
import { Banner, RowGroup, SwitchRow } from '@/ui/components';
import { spacing } from '@/ui/theme';

import type { ImportReview } from './useImportReview';

/** Says where the import differs from what the file states. */
export function ReviewNotices({ review }: { review: ImportReview }): ReactElement | null {
  const { units, plans, visibleRows, reusesContainers } = review;
  const duplicateLabelIds = plans.flatMap((plan) => plan.duplicateLabelIds);
  const unplacedAreaNames = plans.flatMap((plan) => plan.unplacedAreaNames);
  const unreadableValueCount = useMemo(
    () => visibleRows.filter((row) => row.hasUnreadableValue).length,
    [visibleRows],
  );
  if (units.length === 0) {
    return (
      <View style={styles.notices}>
        <Banner tone="warning" message={reviewText.noRowsAdvice} />
      </View>
    );
  }
  if (duplicateLabelIds.length + unplacedAreaNames.length + unreadableValueCount === 0) return null;

  return (
    <View style={styles.notices}>
      {duplicateLabelIds.length > 0 && (
        <RowGroup>
          <SwitchRow
            title={reviewText.reuseContainers}
            subtitle={reviewText.duplicateLabels(duplicateLabelIds, reusesContainers)}
            isChecked={reusesContainers}
            onChange={review.setReusesContainers}
          />
        </RowGroup>
      )}
      {unplacedAreaNames.length > 0 && (
        <Banner
          tone="warning"
          title={reviewText.noFloorTitle}
          message={reviewText.noFloor(unplacedAreaNames)}
        />
      )}
      {unreadableValueCount > 0 && (
        <Banner message={reviewText.unreadableValues(unreadableValueCount)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, marginBottom: spacing.md },
});
