import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { commonText } from '@/i18n/common';
import { createThemedStyles, radii, spacing, useTheme } from '@/ui/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: 'neutral' | 'danger';
  /** The next step. */
  action?: ButtonProps;
  /** Further controls below `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={[styles.iconFrame, styles[tone]]}>
        <Icon icon={icon} size={32} color={tone === 'danger' ? 'danger' : 'textSecondary'} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'title' | 'message' | 'children'> {
  onRetry?: () => void;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  const action = onRetry && { label: commonText.retry, onPress: onRetry };
  return <EmptyState {...stateProps} icon={CircleAlert} tone="danger" action={action} />;
}

export function LoadingState({ label = commonText.loading }: { label?: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={colors.textSecondary} />
      <AppText variant="secondary" style={styles.text}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconFrame: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  neutral: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.sm },
}));
