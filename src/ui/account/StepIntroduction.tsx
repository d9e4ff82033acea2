import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/components';
import { spacing } from '@/ui/theme';

interface StepIntroductionProps {
  heading: string;
  message: string;
}

export function StepIntroduction({ heading, message }: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="location">
        {heading}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
});
