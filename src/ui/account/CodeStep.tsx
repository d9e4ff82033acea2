import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { describeSignInError, signInText } from '@/i18n/account';
import type { Session } from '@/services/api/apiTypes';
import { BottomBar, Button, ButtonRow, Screen, showToast, TextField } from '@/ui/components';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

import { StepIntroduction } from './StepIntroduction';
import { useCompleteSignIn } from './useCompleteSignIn';

const CODE_LENGTH = 6;

/** A pasted code can include spaces. */
function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { api } = useServices();
  const completeSignIn = useCompleteSignIn();
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { code: '' } });
  // A code works once, so another attempt after a storage failure reuses its session.
  const [verifiedSession, setVerifiedSession] = useState<Session>();

  function showCodeError(error: unknown): void {
    setError('code', { message: describeSignInError(error) });
  }

  const submitCode = useAsyncAction<[]>(
    handleSubmit(async ({ code }) => {
      const session = verifiedSession ?? (await api.verifySignInCode(email, extractDigits(code)));
      setVerifiedSession(session);
      await completeSignIn(session);
    }),
    showCodeError,
  );

  const resendCode = useAsyncAction(async () => {
    await api.requestSignInCode(email);
    reset();
    showToast({ message: signInText.codeResent });
  }, showCodeError);

  return (
    <Screen
      header="cancel"
      title={signInText.title}
      footer={
        <BottomBar>
          <Button
            label={signInText.submitCode}
            isLoading={submitCode.isRunning}
            onPress={submitCode.run}
          />
        </BottomBar>
      }
    >
      <StepIntroduction
        heading={signInText.codeHeading}
        message={signInText.describeSentCode(email)}
      />
      <TextField
        control={control}
        name="code"
        rules={{
          validate: (code) =>
            extractDigits(code).length === CODE_LENGTH || signInText.incompleteCode,
        }}
        label={signInText.codeLabel}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitCode.run()}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={signInText.resendCode}
          isLoading={resendCode.isRunning}
          onPress={resendCode.run}
        />
        <Button variant="secondary" label={signInText.changeEmail} onPress={onChangeEmail} />
      </ButtonRow>
    </Screen>
  );
}
