// The rules that one session must meet, on whatever day it falls.
import type { Level } from '@/domain/rider';

import { type Effort, isHard, isSprint, secondsAt, totalSec } from '../intensity';
import { LEVEL_LIMITS, type LevelLimits } from '../level-limits';
import { isWork } from '../targets';
import type { Calibration, Step, WorkoutDesign } from '../workout';
import { lowestWPrimeBalance } from './w-prime';

/** `fault` completes a sentence that begins with the workout's name. */
export interface SessionFault {
  rule: string;
  fault: string;
}

export const LEAST_WARM_UP_SEC = 10 * 60;
export const LEAST_COOL_DOWN_SEC = 5 * 60;
export const SPRINT_SEC = 30;
const LEAST_SPRINT_GAP_SEC = 4 * 60;
const LOWEST_W_PRIME_BALANCE = 0.1;

const CAPPED_WORK = [
  { name: 'sweet spot', dose: 'sweetSpotMinutes', efforts: ['sweet_spot'] },
  { name: 'threshold', dose: 'thresholdMinutes', efforts: ['threshold'] },
  { name: 'VO2 max or above', dose: 'vo2Minutes', efforts: ['vo2', 'anaerobic'] },
] as const satisfies { name: string; dose: keyof LevelLimits; efforts: Effort[] }[];

function doseFaults(steps: Step[], limits: LevelLimits): SessionFault[] {
  return CAPPED_WORK.filter(({ dose, efforts }) => secondsAt(steps, ...efforts) > limits[dose].most * 60).map(
    ({ name, dose }) => ({
      rule: 'S6',
      fault: `holds more than the ${limits[dose].most} min at ${name} that one session may at your level`,
    }),
  );
}

function sprintFaults(steps: Step[], { sprints }: LevelLimits): SessionFault[] {
  const places = steps.flatMap((step, index) => (isSprint(step) ? index : []));
  const areShortAndApart = places.every(
    (place, nth) =>
      steps[place].sec <= SPRINT_SEC &&
      (nth === 0 || totalSec(steps.slice(places[nth - 1] + 1, place)) >= LEAST_SPRINT_GAP_SEC),
  );
  if (areShortAndApart && places.length <= sprints.most) return [];
  const spacing = `of ${SPRINT_SEC} s, ${LEAST_SPRINT_GAP_SEC / 60} min or more apart`;
  return [{ rule: 'S6', fault: `may hold at most ${sprints.most} sprints ${spacing}` }];
}

function leadingEasySec(steps: Step[]): number {
  return totalSec(steps.some(isWork) ? steps.slice(0, steps.findIndex(isWork)) : steps);
}

function warmUpFaults(steps: Step[]): SessionFault[] {
  const coolDownSec = leadingEasySec([...steps].reverse());
  if (leadingEasySec(steps) >= LEAST_WARM_UP_SEC && coolDownSec >= LEAST_COOL_DOWN_SEC) return [];
  const fault = `needs ${LEAST_WARM_UP_SEC / 60} min of warm-up and ${LEAST_COOL_DOWN_SEC / 60} of cool-down`;
  return [{ rule: 'S8', fault }];
}

function exhaustionFaults(steps: Step[], calibration: Calibration): SessionFault[] {
  if (lowestWPrimeBalance(steps, calibration) >= LOWEST_W_PRIME_BALANCE) return [];
  return [
    { rule: 'S9', fault: 'is too hard to finish: it needs shorter or easier efforts, or longer rests' },
  ];
}

export function sessionFaults(
  session: Pick<WorkoutDesign, 'family' | 'steps'>,
  level: Level,
  calibration: Calibration,
): SessionFault[] {
  const { family, steps } = session;
  if (family === 'test') return warmUpFaults(steps);
  return [
    ...doseFaults(steps, LEVEL_LIMITS[level]),
    ...sprintFaults(steps, LEVEL_LIMITS[level]),
    ...(isHard(session) ? warmUpFaults(steps) : []),
    ...exhaustionFaults(steps, calibration),
  ];
}
