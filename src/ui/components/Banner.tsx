import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/ui/theme';

import { useAnnouncement } from './announcements';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import type { Action } from './types';

const TONE_ICONS = { info: Info, warning: TriangleAlert, danger: CircleAlert };

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconComponent;
  actions?: readonly Action[];
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon = TONE_ICONS[tone],
  actions = [],
}: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(tone === 'info' ? undefined : (title ?? message));
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.banner, styles[tone]]}>
      <Icon icon={icon} size={20} color={tone === 'danger' ? 'danger' : 'textPrimary'} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="secondary" color="textPrimary">
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  info: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  warning: { backgroundColor: colors.warningSurface, borderColor: colors.labelEdge },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
}));
