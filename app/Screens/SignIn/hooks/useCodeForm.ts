import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_LENGTH, extractCode } from '@Domain/Account/accountForms';

import { describeSignInError } from '../signInErrors';
import { useSignIn } from './useSignIn';

interface CodeForm {
  code: string;
  error: string | undefined;
  isSubmitting: boolean;
  /** Submits as soon as `text` completes a code. */
  changeCode(text: string): void;
  submitCode(): void;
}

export function useCodeForm(email: string): CodeForm {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const verification = useMutation({
    mutationFn: useSignIn(),
    onError: (cause) => setError(describeSignInError(cause)),
  });

  const verifyCode = (enteredCode: string): void => {
    if (enteredCode.length < CODE_LENGTH) setError(`Enter all ${CODE_LENGTH} digits.`);
    else if (!verification.isPending) verification.mutate({ email, code: enteredCode });
  };

  return {
    code,
    error,
    isSubmitting: verification.isPending,
    submitCode: () => verifyCode(code),
    changeCode(text) {
      const enteredCode = extractCode(text);
      if (enteredCode === code) return;
      setCode(enteredCode);
      setError(undefined);
      if (enteredCode.length === CODE_LENGTH) verifyCode(enteredCode);
    },
  };
}
