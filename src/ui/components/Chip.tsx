import type { ReactElement } from 'react';
import { View, type AccessibilityProps, type ViewProps } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { PressableOpacity } from './PressableOpacity';

const CONTENT_COLORS = { neutral: 'textPrimary', strong: 'onPrimary', danger: 'danger' } as const;

interface ChipProps extends AccessibilityProps {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  tone?: keyof typeof CONTENT_COLORS;
  /** When defined, the chip is one of several choices and has the `radio` role. */
  isSelected?: boolean;
  /** When undefined, the chip is a static badge. */
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'neutral',
  isSelected,
  onPress,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const styles = useStyles();
  const displayedTone = isSelected ? 'strong' : tone;
  const color = CONTENT_COLORS[displayedTone];
  const badge = (
    <View style={[styles.badge, onPress && styles.pressableBadge, styles[displayedTone]]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="caption" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </View>
  );

  if (!onPress) return badge;
  return (
    <PressableOpacity
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      {...accessibilityProps}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {badge}
    </PressableOpacity>
  );
}

/** Lays chips out in lines that wrap. */
export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().group, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  pressableBadge: { paddingVertical: spacing.sm },
  neutral: { backgroundColor: colors.surface, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  strong: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
