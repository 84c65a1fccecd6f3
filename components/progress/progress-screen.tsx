import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/tab-screen';
import { Text } from '@/components/ui/text';
import type { Profile } from '@/contract/account';
import { useProfile } from '@/hooks/use-account';
import { useRides } from '@/hooks/use-rides';
import { joinFacts } from '@/lib/format/facts';
import { formatDerivedCredit } from '@/lib/format/origins';
import { formatWattsPerKg } from '@/lib/format/records';

import { AbilityTab } from './ability/ability-tab';
import { FitnessTab } from './fitness/fitness-tab';
import { PowerCurveTab } from './power-curve/power-curve-tab';
import { RecordsTab } from './records/records-tab';
import { SubTabs } from './sub-tabs';

/** A link picks one by its key, as in /progress?tab=records. */
const TABS = [
  { key: 'fitness', label: 'Fitness', Content: FitnessTab },
  { key: 'ability', label: 'Ability', Content: AbilityTab },
  { key: 'power', label: 'Power curve', Content: PowerCurveTab },
  { key: 'records', label: 'Records', Content: RecordsTab },
];

function describeThreshold({ ftpW, thresholdHr, weightKg, isByFeel }: Profile): string {
  if (isByFeel) return 'Training by feel';
  return ftpW
    ? joinFacts(`FTP ${ftpW} W`, `${formatWattsPerKg(ftpW, weightKg)} W/kg`)
    : `Threshold HR ${thresholdHr} bpm`;
}

function SourceCredit(): ReactNode {
  const credit = formatDerivedCredit(useRides().data ?? []);
  return credit ? (
    <Text variant="caption" className="text-center">
      {credit}
    </Text>
  ) : null;
}

export function ProgressScreen(): ReactNode {
  const params = useLocalSearchParams();
  const { key, Content } = TABS.find((tab) => tab.key === params.tab) ?? TABS[0];
  return (
    <TabScreen
      title="Progress"
      scrollKey={key}
      subtitle={describeThreshold(useProfile())}
      toolbar={<SubTabs tabs={TABS} chosen={key} onChoose={(tab) => router.setParams({ tab })} />}
    >
      <Content />
      <SourceCredit />
    </TabScreen>
  );
}
