import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumnStyle, createThemedStyles, spacing } from '@/ui/theme';

import { ButtonRow } from './ButtonRow';
import { useBottomBarRegistration } from './overlayRegistry';

/** The actions of a screen, primary action last. Pass it as the `footer` of `Screen`. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const registerLayout = useBottomBarRegistration();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View onLayout={registerLayout} style={styles.content}>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  content: { ...centeredColumnStyle, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
