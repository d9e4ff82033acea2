import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import {
  createThemedStyles,
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_TARGET,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '@/ui/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { dismissToast, runToastAction, useToastStore } from './toastStore';

/** Clears the tab bar and a bottom bar at the default text size. */
const BOTTOM_OFFSET = 84;

export function Toast({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const toast = useToastStore((state) => state.toast);

  if (!toast) return null;

  const { message, action, tone = 'neutral' } = toast;
  const color = tone === 'danger' ? 'textPrimary' : 'onPrimary';
  const position =
    edge === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_OFFSET * Math.max(1, fontScale) };
  return (
    <KeyboardStickyView
      enabled={edge === 'bottom'}
      offset={{ opened: insets.bottom }}
      style={[styles.container, position]}
    >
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
          <Pressable
            role="button"
            onPress={runToastAction}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Pressable>
        )}
        <IconButton icon={X} label={commonText.dismiss} color={color} onPress={dismissToast} />
      </View>
    </KeyboardStickyView>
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
  message: { flex: 1, marginVertical: spacing.md, marginHorizontal: spacing.sm },
  action: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
  pressed: { opacity: PRESSED_OPACITY },
}));
