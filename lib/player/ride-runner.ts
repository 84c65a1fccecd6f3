import { pick, throttle } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import {
  bent,
  isPedalling,
  type LiveRide,
  pausedRide,
  resumed,
  rideSecond,
  trainerWatts,
} from '@/domain/player/live-ride';
import { type Progress, secToGo } from '@/domain/player/progress';
import type { Sensors } from '@/lib/sensors/sensors';

import { forgetRide, keepRide, type KeptRide } from './kept-rides';
import { readSamples, sampleWriter } from './kept-samples';
import type { RideClock } from './ride-clock';

const SECOND_MS = 1000;
const SAVE_EVERY_SEC = 5;
const REDRAW_MS = 100;
const ASLEEP_MS = 5 * 60_000;

/** Records a ride and drives the trainer. It starts paused. */
export interface RideRunner {
  state: StoreApi<LiveRide>;
  resume(): void;
  pause(): void;
  bend(change: (progress: Progress) => Progress): void;
  finish(): Promise<void>;
  discard(): Promise<void>;
  /** Leaves the ride as it was last saved. */
  stop(): void;
}

export async function createRideRunner(
  started: KeptRide,
  sensors: Sensors,
  clock: RideClock,
): Promise<RideRunner> {
  const earlier = await readSamples(started);
  const samples = sampleWriter(started.id, earlier);
  const progress = { ...pick(started, ['stepSecs', 'intensityPct']), riddenSec: earlier.length };
  let live = pausedRide(started.workout, progress, earlier);
  let { endTime, isIndoor } = started;
  /** When the second now being ridden ends, and the Unix second that it will be recorded as. */
  let next = { dueMs: 0, time: 0 };
  let stopTicking: (() => void) | undefined;
  let isOver = false;
  let saving = Promise.resolve();

  const state = createStore(() => live);
  const redraw = throttle(() => state.setState(live), REDRAW_MS);

  function save(isFinished = false): Promise<void> {
    const ride = { ...started, ...live.progress, endTime, isIndoor, isFinished };
    saving = saving.then(async () => keepRide({ ...ride, isStored: await samples.save() }));
    return saving;
  }

  function become(changed: LiveRide): void {
    const isRiding = changed.status === 'riding';
    live = changed;
    if (!isRiding) stopTicking?.();
    stopTicking = isRiding ? (stopTicking ?? clock.onTick(catchUp)) : undefined;
    sensors.hold(trainerWatts(live));
  }

  function change(changed: LiveRide): void {
    if (isOver) return;
    become(changed);
    state.setState(live);
    if (live.progress.riddenSec > 0) void save();
  }

  function resume(): void {
    if (live.status === 'riding') return;
    const now = clock.now();
    next = { dueMs: now + SECOND_MS, time: Math.max(Math.floor(now / SECOND_MS), endTime + 1) };
    change(resumed(live));
  }

  /** Records every second that the clock says has passed. */
  function catchUp(): void {
    const now = clock.now();
    if (live.status === 'waiting' && isPedalling(sensors.sampleAt(now))) resume();
    // The device's clock may have been set back.
    next.dueMs = Math.min(next.dueMs, now + SECOND_MS);
    if (live.status !== 'riding' || now < next.dueMs) return;

    // A timer runs on in a pocket, as far as the workout's end, but a recording that slept has nothing to show for the time.
    const wasRecording = live.recent.some(({ power, hr }) => power !== null || hr !== null);
    const mayRunOn = !wasRecording && secToGo(live.progress) > 0;
    if (!mayRunOn && now - next.dueMs > ASLEEP_MS) return change({ ...live, status: 'paused' });

    let ridden = live;
    const isOnTrainer = sensors.hasTrainer();
    for (; next.dueMs <= now && ridden.status === 'riding'; next.dueMs += SECOND_MS) {
      const sample = sensors.sampleAt(next.dueMs);
      endTime = next.time++;
      samples.add({ ...sample, time: endTime });
      ridden = rideSecond(ridden, sample, isOnTrainer);
    }
    isIndoor ||= isOnTrainer;
    const isSaveDue = ridden.status !== 'riding' || savesBy(ridden) > savesBy(live);
    become(ridden);
    redraw();
    if (isSaveDue) void save();
  }

  // A phone stops an app's timers behind a call, and still hands it packets.
  const stopListening = sensors.onPacket(catchUp);

  function stop(): void {
    stopListening();
    become({ ...live, status: 'paused' });
    redraw.cancel();
  }

  return {
    state,
    resume,
    stop,
    pause() {
      catchUp();
      change({ ...live, status: 'paused' });
    },
    bend(bend) {
      catchUp();
      change(bent(live, bend));
    },
    finish() {
      catchUp();
      stop();
      isOver = true;
      return save(true);
    },
    async discard() {
      stop();
      isOver = true;
      await saving;
      await forgetRide(started.id);
    },
  };
}

function savesBy({ progress }: LiveRide): number {
  return Math.floor(progress.riddenSec / SAVE_EVERY_SEC);
}
