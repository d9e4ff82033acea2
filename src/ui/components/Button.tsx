import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
  type ColorName,
} from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import type { Action } from './types';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  text: 'textPrimary',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  const hasFrame = variant === 'primary' || variant === 'secondary';
  return (
    <PressableOpacity
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        hasFrame && styles.frame,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={20} color={color} />}
      <AppText variant={hasFrame ? 'button' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  frame: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  text: {},
  danger: { justifyContent: 'flex-start' },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
}));
