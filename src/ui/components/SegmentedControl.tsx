import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, MIN_TOUCH_TARGET, radii, spacing, useFontScale } from '@/ui/theme';

import { AppText } from './AppText';

/** With large text, segments wrap onto further lines rather than break their labels. */
const MIN_SEGMENT_WIDTH = 64;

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
  const flexBasis = MIN_SEGMENT_WIDTH * useFontScale();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              { flexBasis },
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
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    padding: spacing.xs,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  selected: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
