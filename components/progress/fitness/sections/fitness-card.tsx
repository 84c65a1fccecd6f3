import { type ReactNode, useMemo, useState } from 'react';

import { FitnessTrio } from '@/components/training/fitness-trio';
import { Card } from '@/components/ui/card';
import type { FitnessReport } from '@/contract/fitness';

import { chartDays } from '../fitness-layout';
import { DayStepper } from './day-stepper';
import { FitnessChart } from './fitness-chart';
import { FitnessNotes } from './fitness-notes';

export function FitnessCard({ report }: { report: FitnessReport }): ReactNode {
  const days = useMemo(() => chartDays(report), [report]);
  const [chosenOffset, setChosenOffset] = useState<number | null>(null);
  const today = days[report.days.length - 1];
  const chosen = days.find(({ offset }) => offset === chosenOffset);

  return (
    <Card className="gap-2">
      <FitnessTrio load={chosen ?? today} />
      <FitnessChart
        days={days}
        today={today}
        chosen={chosen ?? today}
        eventDate={report.event?.date}
        onChoose={setChosenOffset}
      />
      {chosen && <DayStepper days={days} chosen={chosen} onChoose={setChosenOffset} />}
      <FitnessNotes report={report} isAwayFromToday={Boolean(chosen?.offset)} />
    </Card>
  );
}
