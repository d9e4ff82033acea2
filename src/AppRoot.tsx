import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/services/services';

import { AppProviders } from './AppProviders';

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../app')} />
    </AppProviders>
  );
}
