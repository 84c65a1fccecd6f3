import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useServerFeatures } from '@/hooks/use-server-features';
import { contactOperator } from '@/lib/operator';

import { DeleteAccountDialog } from './delete-account-dialog';
import { PreferencesSection } from './sections/preferences-section';
import { SettingsGroup } from './sections/settings-group';
import { SubscriptionSection } from './sections/subscription-section';
import { TrainingSection } from './sections/training-section';
import { SignOutDialog } from './sign-out-dialog';
import { useSettings } from './use-settings';

export function SettingsScreen(): ReactNode {
  const { email, goal, availability, subscription } = useAccount();
  const { profile, changePreference, pushState, manageSubscription, exportData, isExporting } = useSettings();
  const { hasSources, hasPurchases, contact } = useServerFeatures();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setDialog(null);

  return (
    <PushedScreen title="Settings" subtitle={email}>
      {profile && goal && (
        <TrainingSection
          profile={profile}
          goal={goal}
          availability={availability}
          hasSources={hasSources}
          isLocked={subscription?.state === 'expired'}
        />
      )}
      {profile && (
        <PreferencesSection preferences={profile} pushState={pushState} onChange={changePreference} />
      )}
      {subscription && (
        <SubscriptionSection
          subscription={subscription}
          hasPurchases={hasPurchases}
          onManage={manageSubscription}
        />
      )}
      <SettingsGroup title="Account">
        {contact && (
          <ListRow
            icon="help-buoy-outline"
            title="Get help"
            subtitle={contact}
            trailing={null}
            onPress={() => contactOperator(contact)}
          />
        )}
        <ListRow
          icon="download-outline"
          title="Export my data"
          subtitle="Everything, as JSON and CSV in one ZIP"
          trailing={isExporting ? <Spinner label="Exporting" /> : null}
          onPress={exportData}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailing={null}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          tone="bad"
          trailing={null}
          onPress={() => setDialog('delete')}
        />
      </SettingsGroup>
      <Text variant="caption" className="pt-1 text-center">
        Pacewright {Constants.expoConfig?.version}
      </Text>
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </PushedScreen>
  );
}
