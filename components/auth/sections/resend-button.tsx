import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useApiMutation } from '@/hooks/use-api';
import { showFailure, showToast } from '@/lib/toast';

/** A new code ends the one before, which may still be on its way. */
const WAIT_MS = 60_000;

export function ResendButton({ email, isJustSent }: { email: string; isJustSent: boolean }): ReactNode {
  const request = useApiMutation('requestResetCode');
  const [isWaiting, setIsWaiting] = useState(isJustSent);

  useEffect(() => {
    const timer = isWaiting ? setTimeout(() => setIsWaiting(false), WAIT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isWaiting]);

  function onSuccess(): void {
    setIsWaiting(true);
    showToast('A new code is on its way.');
  }

  return (
    <Button
      variant="plain"
      label={isWaiting ? 'Send a new code in a minute' : 'Send a new code'}
      busy={request.isPending}
      disabled={isWaiting}
      onPress={() => request.mutate({ body: { email } }, { onSuccess, onError: showFailure })}
    />
  );
}
