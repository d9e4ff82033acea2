import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapText } from '@/i18n/map';
import { Banner } from '@/ui/components';
import { centeredColumnStyle, spacing } from '@/ui/theme';

interface LayoutProblemBannerProps {
  invalidAreaCount: number;
  /** Omitted for viewers. */
  onFix?: () => void;
}

export function LayoutProblemBanner({
  invalidAreaCount,
  onFix,
}: LayoutProblemBannerProps): ReactElement | null {
  if (invalidAreaCount === 0) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        message={mapText.layoutProblem(invalidAreaCount)}
        actions={onFix && [{ label: mapText.fixLayout, onPress: onFix }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centeredColumnStyle, paddingHorizontal: spacing.lg },
});
