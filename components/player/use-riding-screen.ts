import { useStore } from 'zustand';

import type { TargetBasis } from '@/domain/plan/workout';
import type { LiveRide } from '@/domain/player/live-ride';
import { type Place, placeOf, secToGo } from '@/domain/player/progress';
import { guidingBasis } from '@/domain/player/step-target';
import { meanOf } from '@/domain/player/trace';
import type { Sample } from '@/domain/sensors/latest-readings';
import { useAnnouncement } from '@/hooks/use-announcement';
import { type KeptRide, STORAGE_FULL, useKeptRideStore } from '@/lib/player/kept-rides';
import type { RideRunner } from '@/lib/player/ride-runner';
import type { Sensors } from '@/lib/sensors/sensors';

import { CONTROL_REFUSED } from './sensor-words';
import { type ShownStep, shownStep } from './step-words';
import { useCountIn } from './use-count-in';
import { useLiveSample } from './use-sensors';

const CUE_SEC = 20;
const AFTER_A_SPRINT = { target: 'Ease off and spin', outOfTen: 2, cue: undefined, cadence: undefined };

export interface Remark {
  words: string;
  tone: 'accent' | 'caution' | 'soft';
}

export interface RidingView extends LiveRide {
  isStored: boolean;
  place: Place;
  isPastEnd: boolean;
  step: ShownStep;
  next: ShownStep | undefined;
  basis: TargetBasis;
  /** Whether the ride has had each so far. A sensor that drops out leaves the screen as it was. */
  heard: Record<TargetBasis, boolean>;
  sample: Sample;
  remark: Remark | null;
}

/** The one thing most worth reading. */
function remarkOn(view: Omit<RidingView, 'remark'>, erg: 'off' | 'refused' | 'on'): Remark | null {
  const { isStored, status, isPastEnd, step, place } = view;
  if (!isStored) return { tone: 'caution', words: STORAGE_FULL };
  if (status === 'paused') return { tone: 'soft', words: 'Paused' };
  if (isPastEnd) return null;
  if (status === 'waiting') return { tone: 'soft', words: 'Paused. Pedal to carry on.' };
  if (erg === 'refused') return { tone: 'caution', words: CONTROL_REFUSED };
  if (erg === 'on' && view.erg.pct === 0)
    return { tone: 'caution', words: 'The trainer has let go. Spin up, and it will come back gently.' };
  const allOutLeft = (step.allOutSec ?? 0) - place.intoSec;
  if (allOutLeft > 0 && allOutLeft < place.leftSec)
    return { tone: 'accent', words: `All out for ${allOutLeft} s more` };
  return step.cue && place.intoSec < CUE_SEC ? { tone: 'accent', words: step.cue } : null;
}

export function useRidingScreen({ id, workout }: KeptRide, runner: RideRunner, sensors: Sensors): RidingView {
  const state = useStore(runner.state);
  const { isOn, isRefused } = useStore(sensors.erg);
  const isStored = useKeptRideStore(({ rides }) => rides.every((kept) => kept.id !== id || kept.isStored));
  const { progress, status, trace, recent } = state;
  const live = useLiveSample(sensors);
  const latest = recent.at(-1);
  const sample =
    status === 'riding' && latest ? { ...latest, power: latest.power && meanOf(recent, 'power') } : live;

  const hasHeard = (basis: TargetBasis): boolean =>
    [[sample], trace.pending, trace.points].some((points) => points.some((point) => point[basis] !== null));
  const heard = { power: hasHeard('power'), hr: hasHeard('hr') };
  const basis = guidingBasis(workout.calibration, heard);
  const place = placeOf(progress);
  const stepAt = (index: number): ShownStep => shownStep(workout, index, progress.intensityPct, basis);
  const hasSprinted = place.intoSec >= (workout.steps[place.index].allOutSec ?? Infinity);
  const step = { ...stepAt(place.index), ...(hasSprinted && AFTER_A_SPRINT) };
  const next = place.index + 1 < workout.steps.length ? stepAt(place.index + 1) : undefined;
  const view = {
    ...state,
    isStored,
    place,
    isPastEnd: secToGo(progress) <= 0,
    step,
    next,
    basis,
    heard,
    sample,
  };

  useCountIn(workout.steps, place);
  useAnnouncement(view.isPastEnd ? 'Workout complete' : `${step.title}, ${step.target}`);
  const whenOn = isRefused ? 'refused' : 'on';
  return {
    ...view,
    remark: remarkOn(view, isOn && sensors.hasTrainer() && basis === 'power' ? whenOn : 'off'),
  };
}
