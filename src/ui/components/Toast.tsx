import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '@/ui/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PressableOpacity } from './PressableOpacity';
import { dismissToast, runToastAction, useToastStore } from './toastStore';

interface ToastProps {
  hasOpenSheet: boolean;
  /** The combined height of the tab bar and the screen's bottom bar. */
  bottomBarHeight: number;
}

/** Sits above the bottom bars, or at the top where it would cover a sheet or the focused field. */
export function Toast({ hasOpenSheet, bottomBarHeight }: ToastProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const toast = useToastStore((state) => state.toast);

  if (!toast) return null;

  const { message, action, tone = 'neutral' } = toast;
  const color = tone === 'danger' ? 'textPrimary' : 'onPrimary';
  const position =
    hasOpenSheet || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + bottomBarHeight + spacing.md };
  return (
    <View style={[styles.container, position]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.toast, styles[tone]]}>
        {tone === 'danger' && <Icon icon={CircleAlert} color="danger" />}
        <AppText
          variant="secondary"
          color={color}
          numberOfLines={tone === 'danger' ? undefined : 3}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <PressableOpacity onPress={runToastAction} style={styles.action}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </PressableOpacity>
        )}
        <IconButton icon={X} label={commonText.dismiss} color={color} onPress={dismissToast} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  neutral: { backgroundColor: colors.primary, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  message: { flex: 1, minWidth: 0, marginVertical: spacing.md, marginHorizontal: spacing.sm },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
