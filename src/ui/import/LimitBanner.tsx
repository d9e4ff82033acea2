import type { ReactElement } from 'react';

import type { LimitProblem } from '@/core/errors';
import { describeLimitProblem } from '@/i18n/limits';
import { Banner } from '@/ui/components';
import { findPlansAction } from '@/ui/feedback';

interface LimitBannerProps {
  problem: LimitProblem;
  advice: string;
}

export function LimitBanner({ problem, advice }: LimitBannerProps): ReactElement {
  const action = findPlansAction(problem);
  return (
    <Banner
      tone="warning"
      title={describeLimitProblem(problem)}
      message={advice}
      actions={action && [action]}
    />
  );
}
