import { useState } from 'react';

import { useAccount } from '@Hooks/useAccount';

import { CodeStep } from './Components/CodeStep';
import { EmailStep } from './Components/EmailStep';

export function SignInScreen(): React.ReactNode {
  const { account } = useAccount();
  const [email, setEmail] = useState(account?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleCodeSent = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
