import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { navigationText } from '@/i18n/navigation';
import { EmptyState, Screen } from '@/ui/components';

import { routes } from './routes';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        title={navigationText.notFoundTitle}
        message={navigationText.notFoundMessage}
        action={{
          label: navigationText.goToUnits,
          onPress: () => router.dismissTo(routes.units()),
        }}
      />
    </Screen>
  );
}
