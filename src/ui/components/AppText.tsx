import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/ui/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `secondary` and `caption`, otherwise to `textPrimary`. */
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isSubdued = variant === 'secondary' || variant === 'caption';
  const colorName = color ?? (isSubdued ? 'textSecondary' : 'textPrimary');
  return <Text {...textProps} style={[typography[variant], { color: colors[colorName] }, style]} />;
}
