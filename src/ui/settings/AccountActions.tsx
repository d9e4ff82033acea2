import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useSession, useSessionManager } from '@/hooks/useSession';
import { accountDeletionText, signOutText } from '@/i18n/account';
import { summarizeLocalOnlyData } from '@/services/sync';
import { Button, showToast } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

export function AccountActions({ email }: { email: string }): ReactElement {
  const { dialogs } = useServices();
  const sessionManager = useSessionManager();
  const { store, photoStore } = useSession().database;

  function confirmRemoval(): Promise<boolean> {
    return dialogs.confirm({
      title: signOutText.removalTitle,
      message: signOutText.describeRemoval(summarizeLocalOnlyData(store, photoStore)),
      confirmLabel: signOutText.confirmRemoval,
      isDestructive: true,
    });
  }

  const signOut = useAsyncAction(async () => {
    const choice = await dialogs.choose({
      title: signOutText.title,
      message: signOutText.describeChoice(email),
      options: [
        { value: 'remove', label: signOutText.chooseRemoval, isDestructive: true },
        { value: 'keep', label: signOutText.signOut },
      ],
    });
    if (choice === undefined) return;
    if (choice === 'remove' && !(await confirmRemoval())) return;

    await sessionManager.signOut({ shouldRemoveData: choice === 'remove' });
    showToast({ message: signOutText.signedOut });
  });

  const deleteAccount = useAsyncAction(async () => {
    const isConfirmed = await dialogs.confirm({
      title: accountDeletionText.title,
      message: accountDeletionText.describeDeletion(email),
      confirmLabel: accountDeletionText.confirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await sessionManager.deleteAccount();
    showToast({ message: accountDeletionText.deleted });
  });

  return (
    <View>
      <Button
        variant="danger"
        icon={LogOut}
        label={signOutText.signOut}
        isLoading={signOut.isRunning}
        onPress={signOut.run}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={accountDeletionText.deleteAccount}
        isLoading={deleteAccount.isRunning}
        onPress={deleteAccount.run}
      />
    </View>
  );
}
