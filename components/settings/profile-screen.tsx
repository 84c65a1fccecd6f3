import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { LevelField, MaxHrField, WeightField } from '@/components/rider-forms/profile-fields';
import { weightTypedIn } from '@/components/rider-forms/schemas';
import { EditorScreen } from '@/components/ui/editor-screen';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { profileChangeSchema } from '@/contract/account';
import { useProfile } from '@/hooks/use-account';
import { useProfileChange } from '@/hooks/use-account-change';
import { joinFacts } from '@/lib/format/facts';
import { weightIn } from '@/lib/format/units';
import { goBack } from '@/lib/go-back';
import { showToast } from '@/lib/toast';

export function ProfileScreen(): ReactNode {
  const { units, weightKg, level, maxHr, ftpW, thresholdHr } = useProfile();
  const change = useProfileChange();
  const weight = weightIn(units, weightKg);
  const form = useForm({
    resolver: zodResolver(
      z.object({ profile: profileChangeSchema.extend({ weightKg: weightTypedIn(units) }) }),
    ),
    defaultValues: { profile: { weightKg: weight.value, level, maxHr: String(maxHr ?? '') } },
  });
  const submit = form.handleSubmit(({ profile }) => change.mutate({ body: profile }));
  const thresholds = joinFacts(
    ftpW !== null && `${ftpW} W`,
    thresholdHr !== null && `${thresholdHr} bpm`,
    'edit in Progress',
  );

  return (
    <EditorScreen
      title="Profile"
      subtitle="What your plan is fitted to"
      save={{ label: 'Save', onPress: submit, busy: change.isPending }}
      error={change.error?.message}
      isChanged={form.formState.isDirty}
      isSaved={change.isSuccess}
      onSaved={() => {
        showToast('Profile saved.');
        goBack();
      }}
    >
      <FormProvider {...form}>
        <WeightField unit={weight.unit} />
        <MaxHrField />
        <LevelField />
      </FormProvider>
      <RowGroup>
        <ListRow
          icon="speedometer-outline"
          title="FTP and threshold heart rate"
          subtitle={thresholds}
          onPress={() => router.dismissTo('/progress?tab=fitness')}
        />
      </RowGroup>
    </EditorScreen>
  );
}
