import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan, PlanUsage } from '@/core/plans';
import { PLAN_NAMES } from '@/i18n/limits';
import { PLAN_FEATURES, plansText } from '@/i18n/plans';
import { AppText, Card, Chip, Icon, Separator } from '@/ui/components';
import { createThemedStyles, spacing } from '@/ui/theme';

import { UsageMeters } from './UsageMeters';

interface PlanCardProps extends PropsWithChildren {
  plan: Plan;
  usage: PlanUsage;
  isCurrent: boolean;
}

export function PlanCard({ plan, usage, isCurrent, children }: PlanCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={PLAN_NAMES[plan]} style={isCurrent && styles.currentCard}>
      <View style={styles.header}>
        <AppText role="heading" variant="location">
          {PLAN_NAMES[plan]}
        </AppText>
        {isCurrent && <Chip label={plansText.currentPlan} tone="strong" />}
      </View>
      <View style={styles.features}>
        {PLAN_FEATURES[plan].map((feature) => (
          <View key={feature} style={styles.feature}>
            <Icon icon={Check} size={20} />
            <AppText variant="secondary" color="textPrimary" style={styles.featureText}>
              {feature}
            </AppText>
          </View>
        ))}
      </View>
      <Separator />
      <UsageMeters plan={plan} usage={usage} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  currentCard: { borderColor: colors.textPrimary },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  features: { gap: spacing.xs },
  feature: { flexDirection: 'row', gap: spacing.sm },
  featureText: { flex: 1 },
}));
