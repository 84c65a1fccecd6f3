import { noop } from 'es-toolkit';
import { type AudioPlayer, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';

import { isWork, stepMidpoint } from '@/domain/plan/targets';
import type { Step } from '@/domain/plan/workout';
import type { Place } from '@/domain/player/progress';

const COUNT_FROM_SEC = 3;

function signal(player: AudioPlayer, strength: ImpactFeedbackStyle): void {
  player
    .seekTo(0)
    .then(() => player.play())
    .catch(noop);
  impactAsync(strength).catch(noop);
}

function beginsEffort(steps: Step[], index: number): boolean {
  const [before, step] = [steps[index - 1], steps.at(index)];
  return step !== undefined && isWork(step) && stepMidpoint(step) > stepMidpoint(before);
}

/** Three pips and a high tone lead into an effort. Any other change of step, and a sprint's end, gets one low tone. */
export function useCountIn(steps: Step[], { index, intoSec, leftSec }: Place): void {
  const count = useAudioPlayer(require('@/assets/sounds/count.wav'));
  const go = useAudioPlayer(require('@/assets/sounds/go.wav'));
  const ease = useAudioPlayer(require('@/assets/sounds/ease.wav'));
  const heard = useRef({ index, leftSec });

  useEffect(() => {
    // The rider's music plays on.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(noop);
  }, []);

  const sound = useEffectEvent((isNewStep: boolean) => {
    if (isNewStep && beginsEffort(steps, index)) signal(go, ImpactFeedbackStyle.Heavy);
    else if (isNewStep || leftSec === 0 || intoSec === steps[index].allOutSec)
      signal(ease, ImpactFeedbackStyle.Medium);
    else if (leftSec <= COUNT_FROM_SEC && beginsEffort(steps, index + 1))
      signal(count, ImpactFeedbackStyle.Light);
  });

  useEffect(() => {
    const before = heard.current;
    heard.current = { index, leftSec };
    if (before.index !== index || before.leftSec !== leftSec) sound(before.index !== index);
  }, [index, leftSec]);
}
