import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '@/ui/theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The surrounding control provides the accessible name. */
export function Icon({ icon: Glyph, size = 22, color = 'textPrimary' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.85} />
    </View>
  );
}
