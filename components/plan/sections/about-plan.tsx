import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { CoachCard } from '@/components/training/coach-card';
import { EventList } from '@/components/training/events/event-list';
import { openChanges, openCoaching } from '@/components/training/links';
import { TimeOffButtons } from '@/components/training/time-off/time-off-buttons';
import { TimeOffNotice } from '@/components/training/time-off/time-off-notice';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { Season } from '@/contract/plans';
import type { LocalDate } from '@/domain/calendar';
import { PERSONAS } from '@/domain/plan/personas';
import type { CoachKind } from '@/domain/plan/season';

const AUTHORSHIP: Record<CoachKind, string> = {
  built_in: "Written by Pacewright's built-in coach, from training rules",
  model: "Coming weeks written by a language model, and checked against Pacewright's safety rules",
};

/** What shapes the whole plan: events, time off and the coach. */
export function AboutPlan({ season, today }: { season: Season; today: LocalDate }): ReactNode {
  const { end, personaId, writtenBy, tradeOffs } = season;
  return (
    <>
      {today > end && <Button label="Create a plan" onPress={openCoaching} />}
      <EventList />
      {season.timeOff.map(
        (timeOff) =>
          timeOff.to >= today && <TimeOffNotice key={timeOff.id} timeOff={timeOff} planEnd={end} />,
      )}
      {today < end && <TimeOffButtons planEnd={end} />}
      <RowGroup>
        <ListRow
          icon="shuffle-outline"
          title="What changed and why"
          subtitle="Every change to this plan, with its reason"
          onPress={openChanges}
        />
        <ListRow
          icon={PERSONA_ICONS[personaId]}
          title={PERSONAS[personaId].name}
          subtitle={AUTHORSHIP[writtenBy]}
          onPress={openCoaching}
        />
      </RowGroup>
      {tradeOffs.length > 0 && (
        <CoachCard label="What this plan gives up" icon="git-compare-outline">
          <View className="gap-2">
            {tradeOffs.map((tradeOff) => (
              <Text key={tradeOff} variant="secondary">
                {tradeOff}
              </Text>
            ))}
          </View>
        </CoachCard>
      )}
    </>
  );
}
