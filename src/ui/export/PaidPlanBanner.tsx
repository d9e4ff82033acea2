import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { exportText } from '@/i18n/export';
import { Banner } from '@/ui/components';
import { SEE_PLANS_ACTION } from '@/ui/plans/seePlansAction';

export function PaidPlanBanner(): ReactElement {
  return <Banner icon={Lock} message={exportText.paidOnly} actions={[SEE_PLANS_ACTION]} />;
}
