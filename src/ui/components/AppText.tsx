import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type ColorName, type TextVariant } from '@/ui/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `secondary` and `caption`, otherwise to `textPrimary`. */
  color?: ColorName;
  ref?: Ref<Text>;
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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color: colors[colorName] }, style]}
    />
  );
}
