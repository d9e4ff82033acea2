import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  fontFamilies,
  MAX_FONT_SCALE,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  typography,
  useTheme,
} from '@/ui/theme';

import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Uses `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  /** A unit after the text, such as "ft". */
  suffix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** A controlled text input with its label and message. Forms use it through `TextField`. */
export function Input({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  suffix,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(errorMessage);
  useAnnouncement(errorMessage);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {leading && <View style={styles.leading}>{leading}</View>}
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.textPrimary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix !== undefined && (
          <AppText variant="secondary" style={styles.suffix}>
            {suffix}
          </AppText>
        )}
        {trailing}
      </View>
      {isInvalid && (
        <View style={styles.error}>
          <Icon icon={CircleAlert} size={18} color="danger" />
          <AppText role="alert" variant="secondary" color="danger" style={styles.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
      {!isInvalid && hint !== undefined && <AppText variant="secondary">{hint}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  // The padding and the border add up to the same width in both states, so focus moves nothing.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.md,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 104, maxHeight: 280, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
}));
