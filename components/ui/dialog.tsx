import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { type Action, Button } from './button';
import { Explanation, type ExplanationProps } from './explanation';
import { InlineError } from './inline-error';
import { Overlay } from './overlay';

interface DialogProps extends Omit<ExplanationProps, 'tone'> {
  confirm: Action;
  /** For what can't be undone. */
  destructive?: boolean;
  cancelLabel?: string;
  onClose: () => void;
  error?: string;
  children?: ReactNode;
}

/** A question, open for as long as it is mounted. An answer on its way can't be called back, so nothing closes it then. */
export function Dialog({
  confirm,
  destructive,
  cancelLabel = 'Cancel',
  onClose,
  error,
  children,
  ...explanation
}: DialogProps): ReactNode {
  return (
    <Overlay label={explanation.title} placement="centre" onClose={confirm.busy ? noop : onClose}>
      <View className="mb-4 w-11/12 max-w-sm shrink self-center overflow-hidden rounded-sheet border border-line bg-page">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-3 pt-6">
          <Explanation tone={destructive ? 'bad' : 'accent'} {...explanation} />
          {children}
          <InlineError message={error} />
          <View className="gap-1">
            <Button variant={destructive ? 'danger' : 'primary'} {...confirm} />
            <Button variant="plain" label={cancelLabel} disabled={confirm.busy} onPress={onClose} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
