import { Button } from '@Components/Button';
import { useAccountSession } from '@Contexts/AccountProvider';
import { useServices } from '@Contexts/ServicesContext';
import { requestCode } from '@Generated/sdk.gen';
import { showErrorMessage, showSuccessMessage } from '@Hooks/flashMessages';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { describeSignInError } from '../signInErrors';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  email: string;
  onCodeSent(): void;
}

export function ResendButton({ email, onCodeSent }: ResendButtonProps): React.ReactNode {
  const { clock } = useServices();
  const { publicClient } = useAccountSession();
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const [now, setNow] = useState(sentAt);
  const elapsedSeconds = Math.floor(Math.max(now - sentAt, 0) / 1000);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  // Reads the clock, because timers pause while the user is in their mail app.
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  const codeRequest = useMutation({
    mutationFn: () => requestCode({ client: publicClient, body: { email } }),
    onSuccess() {
      setSentAt(clock.getTime());
      showSuccessMessage('New code sent');
      onCodeSent();
    },
    onError: (error) => showErrorMessage(describeSignInError(error)),
  });

  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0}
      isLoading={codeRequest.isPending}
      onPress={codeRequest.mutate}
    />
  );
}
