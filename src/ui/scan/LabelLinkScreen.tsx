import { Redirect, router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';

import { resolveQrToken } from '@/core/labels/labelLink';
import { useInventory } from '@/hooks/useInventory';
import { describeLabelProblem, scanText } from '@/i18n/scan';
import { EmptyState, Screen } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

/** The target of a label's link. It also redirects when a later sync brings the container. */
export function LabelLinkScreen({ token }: { token: string }): ReactElement {
  const resolution = resolveQrToken(useInventory(), token);
  if (resolution.status === 'found') {
    return <Redirect href={routes.container(resolution.container.id)} />;
  }
  return (
    <Screen>
      <EmptyState
        icon={QrCode}
        {...describeLabelProblem(resolution)}
        action={{ label: scanText.scanAnother, onPress: () => router.dismissTo(routes.scan()) }}
      />
    </Screen>
  );
}
