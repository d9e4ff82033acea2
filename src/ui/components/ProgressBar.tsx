import type { ReactElement } from 'react';
import { View } from 'react-native';

import { commonText } from '@/i18n/common';
import { createThemedStyles, radii, spacing } from '@/ui/theme';

import { AppText } from './AppText';
import { Button } from './Button';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  /** Replaces the percentage, as in "12 of 50". */
  valueText?: string;
  tone?: 'neutral' | 'danger';
  onCancel?: () => void;
}

export function ProgressBar({
  label,
  fraction,
  valueText,
  tone = 'neutral',
  onCancel,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={valueText}
        style={styles.progress}
      >
        <View style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="secondary">{valueText ?? `${percent}%`}</AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.indicator, styles[tone], { width: `${percent}%` }]} />
        </View>
      </View>
      {onCancel && <Button variant="secondary" label={commonText.cancel} onPress={onCancel} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  label: { flex: 1 },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
  indicator: { height: 8, borderRadius: radii.pill },
  neutral: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.danger },
}));
