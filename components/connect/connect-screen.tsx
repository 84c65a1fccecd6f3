import { type ReactNode, useState } from 'react';

import { ImportStatus } from '@/components/training/imports/import-status';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import type { SourceProvider } from '@/domain/ride/recording';
import { useCurrentDate } from '@/hooks/use-current-date';
import { useIsOnline } from '@/hooks/use-is-online';
import { SOURCE_NAMES } from '@/lib/format/origins';
import { goBack } from '@/lib/go-back';

import { LINK_PROBLEMS } from './link-problems';
import { FilesCard } from './sections/files-card';
import { SourceCard } from './sections/source-card';
import { UnlinkDialog } from './unlink-dialog';
import { useConnectScreen } from './use-connect-screen';

function introduction(hasSources: boolean, hasAccess: boolean, isOnline: boolean): string {
  if (!hasAccess) {
    return hasSources
      ? 'Rides from a linked source will be here when your access resumes. You can add files again then.'
      : 'You can add ride files again once your access resumes.';
  }
  if (!isOnline)
    return hasSources
      ? 'Linking a source and adding files need a connection.'
      : 'Adding files needs a connection.';
  return hasSources
    ? 'Link the place where your rides end up, and each new one arrives as soon as you finish.'
    : "Automatic sync isn't set up on this server. Add files from your bike computer or training app, and they count just the same.";
}

export function ConnectScreen(): ReactNode {
  const { query, setback, forgetResult, addFiles, controlsOf } = useConnectScreen();
  const today = useCurrentDate();
  const isOnline = useIsOnline();
  const isLinked = query.data?.some(({ status }) => status === 'linked');
  const [unlinking, setUnlinking] = useState<SourceProvider | null>(null);

  return (
    <PushedScreen
      title="Connect rides"
      footer={<Button variant={isLinked ? 'primary' : 'quiet'} label="Done" onPress={goBack} />}
    >
      <QueryView query={query} skeleton={[134, 134, 134]}>
        {(connections) => (
          <>
            <Text variant="secondary">
              {introduction(connections.length > 0, addFiles !== null, isOnline)}
            </Text>
            {connections.map((connection) => (
              <SourceCard
                key={connection.provider}
                connection={connection}
                controls={controlsOf(connection.provider)}
                today={today}
                isOnline={isOnline}
                onUnlink={() => setUnlinking(connection.provider)}
              />
            ))}
          </>
        )}
      </QueryView>
      {addFiles && !query.isLoading && (
        <>
          <ImportStatus />
          <FilesCard isOnline={isOnline} onPick={addFiles} />
        </>
      )}
      {unlinking && <UnlinkDialog provider={unlinking} onClose={() => setUnlinking(null)} />}
      {setback && (
        <Dialog
          icon="unlink-outline"
          {...LINK_PROBLEMS[setback.problem](SOURCE_NAMES[setback.provider])}
          confirm={{ label: 'Try again', onPress: controlsOf(setback.provider).link }}
          cancelLabel="Not now"
          onClose={forgetResult}
        />
      )}
    </PushedScreen>
  );
}
