import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centeredColumnStyle, createThemedStyles, spacing } from '@/ui/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** Lets the end of the content scroll above a toast. */
const CONTENT_BOTTOM_PADDING = 72;

/** The screen margins, for the `contentContainerStyle` of a list in a `fixed` screen. */
export const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingBottom: CONTENT_BOTTOM_PADDING,
} as const;

interface ScreenProps extends Omit<ScreenHeaderProps, 'variant'> {
  header?: ScreenHeaderProps['variant'] | 'none';
  /**
   * `scroll`: a centered column that scrolls, with margins and gaps between its children.
   * `fixed`: a centered column without margins, for content that scrolls itself.
   * `fullWidth`: like `fixed`, across the whole window, and not resized by the keyboard.
   */
  layout?: 'scroll' | 'fixed' | 'fullWidth';
  /** Stays at the bottom, above the keyboard. Usually a `BottomBar`. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  header = 'back',
  layout = 'scroll',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const columnStyle = layout !== 'fullWidth' && centeredColumnStyle;
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header !== 'none' && (
        <View style={columnStyle}>
          <ScreenHeader variant={header} {...headerProps} />
        </View>
      )}
      {layout === 'scroll' ? (
        <ScrollingBody footer={footer}>{children}</ScrollingBody>
      ) : (
        <FixedBody footer={footer} avoidsKeyboard={layout === 'fixed'}>
          <View style={[styles.fill, columnStyle]}>{children}</View>
        </FixedBody>
      )}
    </View>
  );
}

type BodyProps = Pick<ScreenProps, 'footer' | 'children'>;

function ScrollingBody({ footer, children }: BodyProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: CONTENT_BOTTOM_PADDING + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({
  footer,
  avoidsKeyboard,
  children,
}: BodyProps & { avoidsKeyboard: boolean }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.fill}
    >
      {children}
      {footer || <View style={{ height: bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    ...centeredColumnStyle,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
}));
