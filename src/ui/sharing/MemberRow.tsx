import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useServices } from '@/hooks/useServices';
import { describeShareError, sharingText } from '@/i18n/sharing';
import type { Share } from '@/services/api/apiTypes';
import { ActionMenu, ListRow } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

const ACCESS_ICONS = { view: Eye, edit: Pencil };

interface MemberMenuProps {
  share: Share;
  /** Without Premium the server treats every member as a viewer. */
  isOwnerPremium: boolean;
  onChanged: () => Promise<unknown>;
}

export function MemberRow({
  canManage,
  ...menuProps
}: MemberMenuProps & { canManage: boolean }): ReactElement {
  const { share, isOwnerPremium } = menuProps;
  const isInvited = share.status === 'invited';
  const accessName =
    share.access === 'edit' && !isOwnerPremium
      ? sharingText.pausedEditAccess
      : sharingText.accessNames[share.access];
  return (
    <ListRow
      icon={isInvited ? Mail : UserRound}
      title={share.inviteeEmail}
      subtitle={isInvited ? `${sharingText.invited} · ${accessName}` : accessName}
      trailing={canManage && <MemberMenu {...menuProps} />}
    />
  );
}

function MemberMenu({ share, isOwnerPremium, onChanged }: MemberMenuProps): ReactElement {
  const { api } = useAccountServices();
  const { dialogs } = useServices();
  const otherAccess = share.access === 'view' ? 'edit' : 'view';

  const change = useAsyncAction(
    async (sendRequest: () => Promise<unknown>) => {
      await sendRequest();
      await onChanged();
    },
    (error) => showError(error, describeShareError(error)),
  );

  async function removeMember(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: sharingText.removeTitle(share.inviteeEmail),
      message: sharingText.removeMessage,
      confirmLabel: sharingText.remove,
      isDestructive: true,
    });
    if (isConfirmed) await api.revokeShare(share.unitId, share.id);
  }

  return (
    <ActionMenu
      title={share.inviteeEmail}
      label={sharingText.memberActions(share.inviteeEmail)}
      actions={[
        (isOwnerPremium || otherAccess === 'view') && {
          label: sharingText.changeAccess[otherAccess],
          icon: ACCESS_ICONS[otherAccess],
          onPress: () => change.run(() => api.updateShare(share.unitId, share.id, otherAccess)),
        },
        {
          label: sharingText.remove,
          icon: UserRoundX,
          isDestructive: true,
          onPress: () => change.run(removeMember),
        },
      ]}
    />
  );
}
