import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AREA_COLORS } from '@/core/records';
import { AREA_COLOR_NAMES, layoutEditorText } from '@/i18n/map';
import { Icon, PressableOpacity } from '@/ui/components';
import { createThemedStyles, MIN_TOUCH_TARGET, radii } from '@/ui/theme';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={layoutEditorText.color} style={styles.group}>
      {AREA_COLORS.map((color) => (
        <PressableOpacity
          key={color}
          role="radio"
          aria-label={AREA_COLOR_NAMES[color]}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[styles.option, color === value && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon icon={Check} color="labelText" />}
          </View>
        </PressableOpacity>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row' },
  option: {
    flex: 1,
    height: MIN_TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.textPrimary },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
}));
