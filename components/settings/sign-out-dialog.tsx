import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useKeptRides } from '@/hooks/use-kept-rides';
import { formatCount } from '@/lib/format/numbers';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { signOut } from '@/lib/session/sign-out';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { id } = useAccount();
  const unsent = useQueuedActions(id).length;
  const hasUnsentRide = useKeptRides().length > 0;
  const { mutate, isPending } = useMutation({ mutationFn: () => signOut(id) });

  return (
    <Dialog
      icon="log-out-outline"
      title="Sign out?"
      message={
        unsent > 0
          ? `You will lose ${formatCount(unsent, 'change')} still waiting to sync. Reconnect first to keep your plan as you left it.`
          : 'Your plan and rides stay in your account, and are cleared from this device.'
      }
      destructive={unsent > 0}
      confirm={{
        label: unsent > 0 ? 'Sign out anyway' : 'Yes, sign out',
        onPress: mutate,
        busy: isPending,
      }}
      onClose={onClose}
    >
      {hasUnsentRide && (
        <Text variant="secondary" className="text-center">
          {"A ride that hasn't been sent stays on this device until you sign in again."}
        </Text>
      )}
    </Dialog>
  );
}
