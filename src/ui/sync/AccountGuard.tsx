import UserRound from 'lucide-react-native/icons/user-round';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';
import { syncText } from '@/i18n/sync';
import { SIGN_IN_ACTION } from '@/ui/account/signInAction';
import { EmptyState, Screen } from '@/ui/components';

interface AccountGuardProps extends PropsWithChildren {
  title: string;
  /** What signing in makes possible on this screen. */
  message?: string;
}

/** Renders `children`, which may call `useAccountServices`, only for a signed-in user. */
export function AccountGuard({
  title,
  message = syncText.messages.signedOut,
  children,
}: AccountGuardProps): ReactElement {
  const { account } = useSession();
  if (account) return <Fragment key={account.id}>{children}</Fragment>;
  return (
    <Screen title={title}>
      <EmptyState
        icon={UserRound}
        title={syncText.headings.signedOut}
        message={message}
        action={SIGN_IN_ACTION}
      />
    </Screen>
  );
}
