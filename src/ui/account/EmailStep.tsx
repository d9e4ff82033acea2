import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { describeSignInError, signInText } from '@/i18n/account';
import { Banner, BottomBar, Button, Screen, TextField } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

import { ProviderButtons } from './ProviderButtons';
import { StepIntroduction } from './StepIntroduction';

/** Catches typing errors only. The server validates the address. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { api } = useServices();
  const { isExpired } = useSession();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: defaultEmail } });

  const sendCode = useAsyncAction<[]>(
    handleSubmit(async (values) => {
      const email = values.email.trim();
      await api.requestSignInCode(email);
      onCodeSent(email);
    }),
    (error) => setError('email', { message: describeSignInError(error) }),
  );

  return (
    <Screen
      header="cancel"
      title={signInText.title}
      footer={
        <BottomBar>
          <Button
            label={signInText.sendCode}
            isLoading={sendCode.isRunning}
            onPress={sendCode.run}
          />
        </BottomBar>
      }
    >
      {isExpired && <Banner tone="warning" message={signInText.expired} />}
      <StepIntroduction heading={signInText.heading} message={signInText.introduction} />
      <TextField
        control={control}
        name="email"
        rules={{ validate: (email) => EMAIL_PATTERN.test(email.trim()) || signInText.invalidEmail }}
        label={signInText.emailLabel}
        placeholder={signInText.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode.run()}
      />
      <ProviderButtons />
    </Screen>
  );
}
