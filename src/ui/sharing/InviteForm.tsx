import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAccountServices } from '@/hooks/useAccountServices';
import { describeShareError, sharingText } from '@/i18n/sharing';
import type { ShareDraft } from '@/services/api/apiTypes';
import { Button, Card, SegmentedControl, showToast, TextField } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

const ACCESS_OPTIONS = (['view', 'edit'] as const).map((value) => ({
  value,
  label: sharingText.accessNames[value],
}));

interface InviteFormProps {
  unitId: string;
  onInvited: () => Promise<unknown>;
}

export function InviteForm({ unitId, onInvited }: InviteFormProps): ReactElement {
  const { api } = useAccountServices();
  const { control, handleSubmit, reset, setError } = useForm<ShareDraft>({
    defaultValues: { email: '', access: 'view' },
  });
  const { value: access, onChange: setAccess } = useController({ control, name: 'access' }).field;

  const invite = useAsyncAction(
    handleSubmit(async (draft) => {
      const share = await api.createShare(unitId, draft);
      reset({ email: '', access });
      showToast({ message: sharingText.invitationSent(share.inviteeEmail) });
      await onInvited();
    }),
    (error) => setError('email', { message: describeShareError(error) }),
  );

  return (
    <Card>
      <TextField
        control={control}
        name="email"
        rules={{ required: sharingText.emailRequired }}
        label={sharingText.email}
        hint={sharingText.emailHint}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => invite.run()}
      />
      <SegmentedControl
        label={sharingText.access}
        options={ACCESS_OPTIONS}
        value={access}
        onChange={setAccess}
      />
      <Button label={sharingText.invite} isLoading={invite.isRunning} onPress={invite.run} />
    </Card>
  );
}
