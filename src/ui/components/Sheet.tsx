import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  type Text,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';
import { centeredColumnStyle, createThemedStyles, radii, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetRegistration } from './overlayRegistry';
import { dismissToast } from './toastStore';
import { useDismissGesture } from './useDismissGesture';
import { useHardwareBack } from './useHardwareBack';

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
    if (!isVisible) return;
    Keyboard.dismiss();
    dismissToast();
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
  const titleRef = useInitialAccessibilityFocus();
  useSheetRegistration();
  useHardwareBack(onClose);
  const { gesture, translationY } = useDismissGesture(onClose);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));
  const heightStyle = layout === 'fixed' ? styles.fill : styles.shrink;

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
        <Animated.View entering={SlideInDown.duration(ANIMATION_DURATION_MS)} style={heightStyle}>
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.panel, heightStyle, dragStyle]}
          >
            <GestureDetector gesture={gesture}>
              <View>
                <View style={styles.dragHandle} />
                <View style={styles.header}>
                  <AppText
                    ref={titleRef}
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    style={styles.fill}
                  >
                    {title}
                  </AppText>
                  <IconButton icon={X} label={commonText.close} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {layout === 'fixed' ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles[layout]}
              >
                {children}
              </ScrollView>
            )}
            {footer || <View style={{ height: insets.bottom }} />}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Moves screen reader focus to the referenced text once the panel has slid onto the screen. */
function useInitialAccessibilityFocus(): RefObject<Text | null> {
  const textRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }, ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return textRef;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  overlay: { overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { ...centeredColumnStyle, flex: 1, justifyContent: 'flex-end' },
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dragHandle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  scroll: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  rows: { paddingBottom: spacing.sm },
}));
