import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { PERSONA_ICONS } from '@/components/rider-forms/wording';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { QueryView } from '@/components/ui/query-view';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { plusDays } from '@/domain/calendar';
import { PERSONAS } from '@/domain/plan/personas';
import { useReview } from '@/hooks/use-ability';
import { useProfile } from '@/hooks/use-account';
import { useApiMutation } from '@/hooks/use-api';
import { formatDateRange } from '@/lib/format/dates';

import { ReviewNotes } from './sections/review-notes';
import { WeekCard } from './sections/week-card';

export function ReviewScreen(): ReactNode {
  const query = useReview();
  const { units } = useProfile();
  const { mutate: markRead } = useApiMutation('markReviewRead');
  const monday = query.data?.monday;

  useEffect(() => {
    if (monday) markRead({ body: { monday } });
  }, [monday, markRead]);

  return (
    <PushedScreen
      title="Your week in review"
      subtitle={monday && formatDateRange(monday, plusDays(monday, 6))}
      footer={
        monday && (
          <Button
            label="See this week"
            onPress={() => router.dismissTo({ pathname: '/plan', params: { date: plusDays(monday, 7) } })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={[90, 190, 340]}>
        {(review) =>
          review.days.every(({ ridden, planned }) => ridden.sec + planned.sec === 0) ? (
            <EmptyState
              icon="calendar-clear-outline"
              title="Nothing to review"
              message="Last week has no rides or workouts here. Each Monday, your coach looks back on the week."
            />
          ) : (
            <>
              <SectionLabel icon={PERSONA_ICONS[review.personaId]} tone="accent" className="-mb-1">
                {PERSONAS[review.personaId].name}
              </SectionLabel>
              <Text variant="title">{review.headline}</Text>
              <WeekCard days={review.days} />
              <ReviewNotes review={review} units={units} />
            </>
          )
        }
      </QueryView>
    </PushedScreen>
  );
}
