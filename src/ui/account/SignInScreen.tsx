import { useState, type ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { account } = useSession();
  const [email, setEmail] = useState(account?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />
  );
}
