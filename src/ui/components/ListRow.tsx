import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, DISABLED_OPACITY, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

export interface ListRowProps extends AccessibilityProps {
  /** A string gets the row's text style; an element is rendered as given. */
  title: ReactNode;
  subtitle?: ReactNode;
  /** A small line above the title. */
  caption?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Tints the row and marks its leading edge. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  caption,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isSelected = false,
  isDestructive = false,
  isDisabled = false,
  onPress,
  onLongPress,
  style,
  ...viewProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const color = isDestructive ? 'danger' : 'textPrimary';
  const rowStyle = [styles.row, isSelected && styles.tinted, isDisabled && styles.disabled, style];
  const content = (
    <>
      {isSelected && <View style={styles.selectionMarker} />}
      {leading}
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        {typeof title === 'string' ? (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        ) : (
          title
        )}
        {renderSecondaryContent(subtitle)}
      </View>
      {renderSecondaryContent(trailing)}
      {hasChevron && <Icon icon={ChevronRight} size={20} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={rowStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...viewProps}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [rowStyle, pressed && styles.tinted]}
    >
      {content}
    </Pressable>
  );
}

function renderSecondaryContent(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return content === '' ? null : <AppText variant="secondary">{content}</AppText>;
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  tinted: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
  selectionMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 1 },
}));
