import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { centeredColumnStyle, createThemedStyles, radii, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useHardwareBack, useSheetRegistration } from './OverlayProvider';

const ANIMATION_DURATION_MS = 200;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /**
   * `scroll`: as tall as its content, with margins and gaps between its children.
   * `rows`: like `scroll`, without margins or gaps.
   * `fixed`: full height without margins, for content that scrolls itself.
   */
  layout?: 'scroll' | 'rows' | 'fixed';
  /** Usually a `BottomBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal panel at the bottom of the screen. `children` mount only while it is visible, in a
 * portal: they receive new props one render late and no context from inside the screen, so keep
 * the state of a controlled input in a child component or in a `TextField`.
 */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement | null {
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return isVisible ? (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  ) : null;
}

function SheetPanel({
  title,
  onClose,
  layout = 'scroll',
  footer,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useHardwareBack(onClose);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.column}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.panel, layout === 'fixed' && styles.fill]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon={X} label={commonText.close} onPress={onClose} />
          </View>
          {layout === 'fixed' ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
              {children}
            </ScrollView>
          )}
          {footer || <View style={{ height: insets.bottom }} />}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  overlay: { overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...centeredColumnStyle, flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  scroll: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rows: { paddingBottom: spacing.sm },
}));
