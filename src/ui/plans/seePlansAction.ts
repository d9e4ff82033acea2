import { router } from 'expo-router';

import { commonText } from '@/i18n/common';
import type { Action } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export const SEE_PLANS_ACTION: Action = {
  label: commonText.seePlans,
  onPress: () => router.navigate(routes.plans()),
};
