import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { eventDateProblem } from '@/contract/coaching';
import {
  type EventChange,
  eventChangeSchema,
  type NewEvent,
  newEventSchema,
  pastDateProblem,
  type RiderEvent,
} from '@/contract/events';
import type { LocalDate } from '@/domain/calendar';
import { useApiMutation } from '@/hooks/use-api';

export type EventAnswers = EventChange & Pick<NewEvent, 'repeatUntil'>;

interface EventForm {
  form: UseFormReturn<EventAnswers>;
  save: () => void;
  saving: { isPending: boolean; isSuccess: boolean; error: Error | null };
}

/** For `event`, or else for a new one on `date`. */
export function useEventForm(today: LocalDate, event?: RiderEvent, date?: LocalDate): EventForm {
  const add = useApiMutation('addEvent');
  const change = useApiMutation('changeEvent');

  function checkDate(answers: EventChange, context: z.RefinementCtx): void {
    const problemOf = answers.priority === 'A' ? eventDateProblem : pastDateProblem;
    const message = answers.date !== event?.date && problemOf(answers.date, today);
    if (message) context.addIssue({ code: 'custom', path: ['date'], message });
  }

  const form = useForm<EventAnswers>({
    resolver: zodResolver(
      (event ? eventChangeSchema : newEventSchema).superRefine(checkDate),
    ) as Resolver<EventAnswers>,
    defaultValues: event
      ? pick(event, ['name', 'date', 'priority', 'type', 'raceFormat', 'distanceM', 'climbM', 'minutes'])
      : { name: '', date, priority: 'B' },
  });

  const save = form.handleSubmit((body) =>
    event ? change.mutate({ params: { id: event.id }, body }) : add.mutate({ body: body as NewEvent }),
  );
  return { form, save, saving: event ? change : add };
}
