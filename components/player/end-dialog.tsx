import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { type Progress, secToGo } from '@/domain/player/progress';
import { formatClock } from '@/lib/format/durations';
import { isWorthSaving } from '@/lib/player/kept-rides';

interface DiscardDialogProps {
  progress: Progress;
  cancelLabel?: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ progress, onDiscard, ...leaving }: DiscardDialogProps): ReactNode {
  const message = `The ${formatClock(progress.riddenSec)} that you rode will be lost.`;
  return (
    <Dialog
      destructive
      icon="trash-outline"
      title="Discard the ride?"
      message={message}
      confirm={{ label: 'Discard', onPress: onDiscard }}
      {...leaving}
    />
  );
}

interface EndDialogProps extends DiscardDialogProps {
  title: string;
  onSave: () => void;
}

export function EndDialog({ title, progress, onSave, onDiscard, ...leaving }: EndDialogProps): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const ridden = formatClock(progress.riddenSec);
  const toGo = secToGo(progress);

  if (!isWorthSaving(progress)) {
    const message = "A ride of under a minute isn't saved. The workout stays in your plan.";
    return (
      <Dialog
        icon="exit-outline"
        title="Leave the ride?"
        message={message}
        confirm={{ label: 'Leave', onPress: onDiscard }}
        {...leaving}
      />
    );
  }
  if (isDiscarding) return <DiscardDialog progress={progress} onDiscard={onDiscard} {...leaving} />;
  return (
    <Dialog
      icon="flag-outline"
      title={title}
      message={
        toGo > 0
          ? `You have ridden ${ridden}, with ${formatClock(toGo)} to go.`
          : `You have ridden ${ridden}.`
      }
      confirm={{ label: 'Finish and save', onPress: onSave }}
      {...leaving}
    >
      <Button
        variant="plain"
        icon="trash-outline"
        label="Discard the ride"
        onPress={() => setIsDiscarding(true)}
      />
    </Dialog>
  );
}
