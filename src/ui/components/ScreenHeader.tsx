import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { goBack } from '@/ui/navigation/goBack';
import { MIN_TOUCH_TARGET, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableOpacity } from './PressableOpacity';

export interface ScreenHeaderProps {
  /** The leading control. A `tab` header has none and shows a large title. */
  variant: 'back' | 'cancel' | 'close' | 'tab';
  title?: string;
  /** Trailing controls, usually `IconButton`s. */
  actions?: ReactNode;
  /** Handles the leading control. Defaults to closing the screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  variant,
  title,
  actions,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {variant === 'back' && (
        <IconButton icon={ChevronLeft} label={commonText.back} onPress={onBack} />
      )}
      {variant === 'close' && <IconButton icon={X} label={commonText.close} onPress={onBack} />}
      {variant === 'cancel' && (
        <PressableOpacity onPress={onBack} style={styles.cancelButton}>
          <AppText>{commonText.cancel}</AppText>
        </PressableOpacity>
      )}
      <View style={variant === 'tab' ? styles.tabTitle : styles.title}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={variant === 'tab' ? 'title' : 'heading'}
            numberOfLines={variant === 'tab' || actions ? 1 : 2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    padding: spacing.xs,
  },
  cancelButton: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  tabTitle: { flexGrow: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
