import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { commonText } from '@/i18n/common';
import { exportText } from '@/i18n/export';
import { Banner } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

export function PaidPlanBanner(): ReactElement {
  const action = { label: commonText.seePlans, onPress: () => router.push(routes.plans()) };
  return <Banner icon={Lock} message={exportText.paidOnly} actions={[action]} />;
}
