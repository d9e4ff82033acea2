import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/ui/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'leading'> {
  isSelected: boolean;
  onPress: () => void;
}

/** Belongs in a parent with `role="radiogroup"`. */
export function RadioRow(props: RadioRowProps): ReactElement {
  const styles = useStyles();
  const { isSelected } = props;
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={isSelected}
      leading={<View style={styles.radio}>{isSelected && <View style={styles.radioDot} />}</View>}
    />
  );
}

interface ToggleRowProps extends Omit<ListRowProps, 'onPress'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  leading,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      leading={
        <>
          <View style={[styles.checkbox, isChecked && styles.checked]}>
            {isChecked && <Icon icon={Check} size={18} color="onPrimary" />}
          </View>
          {leading}
        </>
      }
    />
  );
}

/** The whole row is the switch, so that it is one touch target and one screen reader stop. */
export function SwitchRow({
  isChecked,
  onChange,
  ...rowProps
}: Omit<ToggleRowProps, 'trailing'>): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View style={[styles.track, isChecked && styles.checked]}>
          <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  radio: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.textPrimary,
    borderRadius: radii.pill,
  },
  radioDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: 6,
  },
  track: { width: 50, padding: 2, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: { width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
  checkedThumb: { alignSelf: 'flex-end' },
}));
