import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing } from '@/ui/theme';

import { AppText } from './AppText';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              index > 0 && styles.separator,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textPrimary'}
              numberOfLines={2}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', padding: spacing.xs },
  separator: { borderLeftWidth: 1, borderColor: colors.border },
  pressed: { backgroundColor: colors.surfaceSelected },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
