import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { navigationText } from '@/i18n/navigation';
import { ErrorState, Screen } from '@/ui/components';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ErrorState
        title={navigationText.crashTitle}
        message={navigationText.crashMessage}
        onRetry={retry}
      />
    </Screen>
  );
}
