import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { type Action, Button } from './button';
import { Dialog } from './dialog';
import { InlineError } from './inline-error';
import { PushedScreen } from './pushed-screen';

interface EditorScreenProps {
  title: string;
  subtitle: string;
  save: Action;
  error?: string;
  isChanged: boolean;
  isSaved: boolean;
  /** Leaves the screen. It is called only once leaving no longer raises the question. */
  onSaved: () => void;
  children: ReactNode;
}

/** A form with a pinned Save, which asks before unsaved changes are left behind. */
export function EditorScreen({
  save,
  error,
  isChanged,
  isSaved,
  onSaved,
  children,
  ...header
}: EditorScreenProps): ReactNode {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(isChanged && !isSaved, ({ data }) => setExit(data.action));

  const leave = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leave();
  }, [isSaved]);

  const footer = (
    <>
      <InlineError message={error} />
      <Button {...save} />
    </>
  );
  return (
    <PushedScreen {...header} refreshable={false} footer={footer}>
      {children}
      {exit && (
        <Dialog
          icon="create-outline"
          title="Discard your changes?"
          message="They haven't been saved yet."
          confirm={{ label: 'Discard', onPress: () => navigation.dispatch(exit) }}
          cancelLabel="Keep editing"
          onClose={() => setExit(null)}
        />
      )}
    </PushedScreen>
  );
}
