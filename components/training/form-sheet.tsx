import { type ComponentProps, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

/** A sheet that asks, in its footer, before it closes on something that the rider has typed. */
export function FormSheet({
  hasTyping,
  footer,
  onClose,
  ...sheet
}: ComponentProps<typeof Sheet> & { hasTyping: boolean }): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const question = (
    <>
      <Text role="alert" variant="rowTitle">
        Discard what you typed?
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="quiet" className="grow" label="Keep editing" onPress={() => setIsAsking(false)} />
        <Button variant="quiet" className="grow" label="Discard" onPress={onClose} />
      </View>
    </>
  );
  return (
    <Sheet
      {...sheet}
      footer={isAsking ? question : footer}
      onClose={hasTyping ? () => setIsAsking(true) : onClose}
    />
  );
}
