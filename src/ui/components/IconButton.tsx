import type { ReactElement } from 'react';

import {
  createThemedStyles,
  DISABLED_OPACITY,
  MIN_TOUCH_TARGET,
  radii,
  type ColorName,
} from '@/ui/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableOpacity } from './PressableOpacity';
import type { Action } from './types';

interface IconButtonProps extends Action {
  icon: IconComponent;
  variant?: 'plain' | 'outlined' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
}

/** `label` is the accessible name and is not drawn. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onPrimary' : 'textPrimary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableOpacity
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size={24} color={color} />
    </PressableOpacity>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: DISABLED_OPACITY },
}));
