import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { LevelField, MaxHrField, WeightField } from '@/components/rider-forms/profile-fields';
import { weightTypedIn } from '@/components/rider-forms/schemas';
import { EditorScreen } from '@/components/ui/editor-screen';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { type Account, type Profile, profileChangeSchema } from '@/contract/account';
import { useAccount, useProfile } from '@/hooks/use-account';
import { useProfileChange } from '@/hooks/use-account-change';
import { joinFacts } from '@/lib/format/facts';
import { weightIn } from '@/lib/format/units';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

function describeThresholds(
  { ftpW, thresholdHr, isByFeel }: Profile,
  estimated: Account['estimated'],
): string {
  if (isByFeel) return 'Not needed to train by feel';
  const ftp = `${ftpW} W${estimated.includes('ftp') ? ', estimated from your weight and experience' : ''}`;
  const heartRate = `${thresholdHr} bpm${estimated.includes('threshold_hr') ? ', estimated' : ''}`;
  return joinFacts(ftpW !== null && ftp, thresholdHr !== null && heartRate);
}

function describeSave(before: Profile, after: Profile): string {
  if (after.ftpW !== before.ftpW) return `Profile saved. Your FTP is now ${after.ftpW} W.`;
  if (after.thresholdHr !== before.thresholdHr && !after.isByFeel)
    return `Profile saved. Your threshold is now ${after.thresholdHr} bpm.`;
  return 'Profile saved.';
}

export function ProfileScreen(): ReactNode {
  const { estimated, subscription } = useAccount();
  const saved = useProfile();
  const { units, level, maxHr, isByFeel } = saved;
  const change = useProfileChange();
  const weight = weightIn(units, saved.weightKg);
  // Another device may change the profile meanwhile, so untouched fields follow the server and aren't sent.
  const form = useForm({
    resolver: zodResolver(
      z.object({ profile: profileChangeSchema.extend({ weightKg: weightTypedIn(units) }) }),
    ),
    values: { profile: { weightKg: weight.value, level, maxHr: String(maxHr ?? ''), isByFeel } },
    resetOptions: { keepDirtyValues: true },
  });
  const edited: Partial<Record<string, unknown>> = form.formState.dirtyFields.profile ?? {};
  const submit = form.handleSubmit(({ profile }) =>
    change.mutate(
      { body: pickBy(profile, (_, name) => Boolean(edited[name])) },
      { onSuccess: (account) => showToast(describeSave(saved, account.profile ?? saved)) },
    ),
  );

  return (
    <EditorScreen
      title="Profile"
      subtitle="What your plan is fitted to"
      save={{ label: 'Save', onPress: submit, busy: change.isPending }}
      error={change.error?.message}
      isChanged={Object.values(edited).some(Boolean)}
      isSaved={change.isSuccess}
      onSaved={goBack}
    >
      <FormProvider {...form}>
        <WeightField unit={weight.unit} />
        {!isByFeel && <MaxHrField />}
        <LevelField />
      </FormProvider>
      <RowGroup>
        {saved.ftpW === null && (
          <Controller
            control={form.control}
            name="profile.isByFeel"
            render={({ field }) => (
              <SwitchRow
                icon="body-outline"
                title="Train by feel"
                subtitle="Effort out of 10, in place of heart rate"
                value={Boolean(field.value)}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <ListRow
          icon="speedometer-outline"
          title="FTP and threshold heart rate"
          subtitle={describeThresholds(saved, estimated)}
          onPress={
            subscription?.state === 'expired' ? undefined : () => router.dismissTo('/progress?tab=fitness')
          }
        />
      </RowGroup>
    </EditorScreen>
  );
}
