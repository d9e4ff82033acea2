import type { ReactElement } from 'react';

import type { RecordLocation } from '@/core/records';
import { usePreferences } from '@/hooks/usePreferences';
import { describeDirections } from '@/i18n/directions';
import { locationText } from '@/i18n/records';
import { AppText } from '@/ui/components';

export function DirectionsText({ location }: { location: RecordLocation }): ReactElement {
  const { lengthUnit } = usePreferences();
  return (
    <AppText variant="secondary">
      {describeDirections(location, lengthUnit) ?? locationText.notPlaced}
    </AppText>
  );
}
