import { useState } from 'react';

import { requestCode } from '../../../api/auth';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useToasts } from '../../../components/ToastProvider';
import { useRuntime } from '../../../context/RuntimeContext';
import { SECOND_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';

const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent(): void;
}

/** Mount it when the first code was sent: the cooldown starts then. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { publicHttp } = useRuntime();
  const toasts = useToasts();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const [isSending, setIsSending] = useState(false);
  const elapsedSeconds = Math.max(0, Math.floor((now - sentAt) / SECOND_MS));
  const remainingSeconds = COOLDOWN_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestCode(publicHttp, { email });
      setSentAt(Date.now());
      toasts.showSuccess('We sent you a new code.');
      onSent();
    } catch (error) {
      toasts.showFailure(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  if (remainingSeconds > 0) {
    return (
      <Text variant="footnote" color="textSecondary" align="center">
        {`No email? Check your spam folder, or ask for a new code in ${remainingSeconds}\u00a0s.`}
      </Text>
    );
  }
  return (
    <Button
      label="Send a new code"
      variant="plain"
      size="sm"
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
