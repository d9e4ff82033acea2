import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonText } from '@/i18n/common';
import { formatNumber } from '@/i18n/counts';
import { createThemedStyles, radii } from '@/ui/theme';

import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

interface StepperProps {
  /** Completes the button names: "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = formatNumber,
  onChange,
}: StepperProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={commonText.decrease(label)}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <LiveText variant="bodyStrong" style={styles.value}>
        {formatValue(value)}
      </LiveText>
      <IconButton
        icon={Plus}
        label={commonText.increase(label)}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 32, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
