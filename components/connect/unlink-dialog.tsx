import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ChoiceCard } from '@/components/ui/choice-card';
import { Dialog } from '@/components/ui/dialog';
import type { SourceProvider } from '@/domain/ride/recording';
import { useApiMutation } from '@/hooks/use-api';
import { SOURCE_NAMES } from '@/lib/format/origins';
import { showToast } from '@/lib/toast';

export function UnlinkDialog({
  provider,
  onClose,
}: {
  provider: SourceProvider;
  onClose: () => void;
}): ReactNode {
  const name = SOURCE_NAMES[provider];
  const [removesRides, setRemovesRides] = useState(false);
  const unlinking = useApiMutation('unlink');

  function unlink(): void {
    unlinking.mutate(
      { params: { provider }, query: { rides: removesRides ? 'remove' : 'keep' } },
      {
        onSuccess() {
          onClose();
          showToast(`${name} is unlinked, and its rides are ${removesRides ? 'removed' : 'kept'}.`);
        },
      },
    );
  }

  return (
    <Dialog
      icon="unlink-outline"
      title={`Unlink ${name}?`}
      message={`New rides will stop arriving. Your rides at ${name} aren't touched.`}
      destructive={removesRides}
      confirm={{
        label: removesRides ? 'Unlink and remove rides' : 'Unlink and keep rides',
        busy: unlinking.isPending,
        onPress: unlink,
      }}
      error={unlinking.error?.message}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={`Rides from ${name}`} className="gap-2">
        <ChoiceCard
          title="Keep its rides"
          subtitle="Fitness and records stay as they are"
          chosen={!removesRides}
          onPress={() => setRemovesRides(false)}
        />
        <ChoiceCard
          title="Remove its rides"
          subtitle="Fitness and records are worked out again without them"
          chosen={removesRides}
          onPress={() => setRemovesRides(true)}
        />
      </View>
    </Dialog>
  );
}
