import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import PackageX from 'lucide-react-native/icons/package-x';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';

import { recordText } from '@/i18n/records';
import { EmptyState, Screen } from '@/ui/components';
import { goBack } from '@/ui/navigation/goBack';
import { routes } from '@/ui/navigation/routes';

const GO_BACK_ACTION = { label: recordText.goBack, onPress: goBack };

/** Replaces a screen whose record is deleted or no longer shared. */
export function MissingRecordScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={PackageX}
        title={recordText.missingTitle}
        message={recordText.missingMessage}
        action={GO_BACK_ACTION}
      />
    </Screen>
  );
}

/** Replaces an editor that a viewer reached through a link. */
export function ViewOnlyScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon={Eye}
        title={recordText.viewOnly}
        message={recordText.viewOnlyMessage}
        action={GO_BACK_ACTION}
      />
    </Screen>
  );
}

/** Replaces a form that adds records while this account has no unit that it may edit. */
export function NoUnitScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header="cancel" title={title}>
      <EmptyState
        icon={Warehouse}
        title={recordText.noUnitTitle}
        message={recordText.noUnitMessage}
        action={{ label: recordText.createUnit, onPress: () => router.replace(routes.newUnit()) }}
      />
    </Screen>
  );
}
