import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '@/ui/theme';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface SideBySideLayoutProps {
  map: ReactNode;
  list: ReactNode;
  actionBar: ReactNode;
}

export function SideBySideLayout({ map, list, actionBar }: SideBySideLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.layout}>
      <View style={styles.map}>{map}</View>
      <View style={styles.panel}>
        {list}
        {/* The panel already lies inside the safe area. */}
        <SafeAreaInsetsContext value={NO_INSETS}>{actionBar}</SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  map: { flex: 1 },
  panel: {
    width: 460,
    maxWidth: '50%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
