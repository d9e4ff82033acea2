import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './types';

interface SectionHeadingProps {
  title: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, action, style }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.heading, style]}>
      <AppText role="heading" variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target extends into the gaps around the heading.
  action: { marginVertical: -spacing.md },
});
