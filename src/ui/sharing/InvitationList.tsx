import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccountServices } from '@/hooks/useAccountServices';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';
import { describeShareError, sharingText } from '@/i18n/sharing';
import type { Invitation } from '@/services/api/apiTypes';
import { AppText, Button, ButtonRow, Card } from '@/ui/components';
import { showError } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

/** Renders nothing while signed out, offline or without invitations. */
export function InvitationList(): ReactElement | null {
  const { account } = useSession();
  return account ? <AccountInvitations key={account.id} /> : null;
}

function AccountInvitations(): ReactElement[] {
  const { api } = useAccountServices();
  const { data: invitations = [], refetch } = useLiveQuery(['invitations'], () =>
    api.listInvitations(),
  );
  return invitations.map((invitation) => (
    <InvitationCard key={invitation.id} invitation={invitation} onAnswered={refetch} />
  ));
}

interface InvitationCardProps {
  invitation: Invitation;
  onAnswered: () => Promise<unknown>;
}

function InvitationCard({ invitation, onAnswered }: InvitationCardProps): ReactElement {
  const { api, sync } = useAccountServices();
  const answer = useAsyncAction(
    async (sendAnswer: (invitationId: string) => Promise<void>) => {
      await sendAnswer(invitation.id);
      void sync.engine.syncNow();
      await onAnswered();
    },
    (error) => showError(error, describeShareError(error)),
  );

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {invitation.unitName}
        </AppText>
        <AppText variant="secondary">
          {sharingText.invitation(invitation.ownerEmail, invitation.access)}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={sharingText.decline}
          isDisabled={answer.isRunning}
          onPress={() => answer.run(api.declineInvitation)}
        />
        <Button
          label={sharingText.accept}
          isDisabled={answer.isRunning}
          onPress={() => answer.run(api.acceptInvitation)}
        />
      </ButtonRow>
    </Card>
  );
}
