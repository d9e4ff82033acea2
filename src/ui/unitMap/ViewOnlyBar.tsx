import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { recordText } from '@/i18n/records';
import { AppText, BottomBar, Icon } from '@/ui/components';
import { spacing } from '@/ui/theme';

/** Tells a viewer why the add actions are missing. */
export function ViewOnlyBar(): ReactElement {
  return (
    <BottomBar>
      <View style={styles.notice}>
        <Icon icon={Eye} size={20} color="textSecondary" />
        <AppText variant="secondary">{recordText.viewOnly}</AppText>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
