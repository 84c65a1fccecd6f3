import { useMutation } from '@tanstack/react-query';

import type { Profile } from '@/contract/account';
import { useAccount } from '@/hooks/use-account';
import { useProfileChange } from '@/hooks/use-account-change';
import { useBilling } from '@/hooks/use-billing';
import { type PushState, usePushState } from '@/hooks/use-push';
import { downloadFile } from '@/lib/backend/download';
import { showFailure } from '@/lib/toast';

export type Preferences = Pick<Profile, 'units' | 'notificationsOn'>;

interface Settings {
  /** With a preference that is still being saved already applied. */
  profile: Profile | null;
  changePreference: (change: Partial<Preferences>) => void;
  pushState: PushState;
  /** Null where there is no store. */
  manageSubscription: (() => void) | null;
  exportData: () => void;
  isExporting: boolean;
}

export function useSettings(): Settings {
  const billing = useBilling();
  const { profile, today } = useAccount();
  const change = useProfileChange();
  const saving = change.isPending ? change.variables.body : {};
  const download = useMutation({
    mutationFn: () => downloadFile(`pacewright-${today}.zip`, 'exportAccount'),
    onError: showFailure,
  });

  return {
    profile: profile && {
      ...profile,
      units: saving.units ?? profile.units,
      notificationsOn: saving.notificationsOn ?? profile.notificationsOn,
    },
    changePreference: (body) => change.mutate({ body }, { onError: showFailure }),
    pushState: usePushState(),
    manageSubscription: billing && (() => void billing.manage().catch(showFailure)),
    exportData() {
      if (!download.isPending) download.mutate();
    },
    isExporting: download.isPending,
  };
}
