import { noop } from 'es-toolkit';
import { type AudioPlayer, preload, setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

import { isWork, stepMidpoint } from '@/domain/plan/targets';
import type { Step } from '@/domain/plan/workout';
import type { Place } from '@/domain/player/progress';

const COUNT_FROM_SEC = 3;
const SOUNDS = {
  count: require('@/assets/sounds/count.wav'),
  go: require('@/assets/sounds/go.wav'),
  ease: require('@/assets/sounds/ease.wav'),
};

// A browser may be offline by the time that the ride starts.
if (Platform.OS === 'web') for (const sound of Object.values(SOUNDS)) void preload(sound);

function signal(player: AudioPlayer, strength: ImpactFeedbackStyle): void {
  player
    .seekTo(0)
    .then(() => player.isLoaded && player.play())
    .catch(noop);
  impactAsync(strength).catch(noop);
}

function beginsEffort(steps: Step[], index: number): boolean {
  const [before, step] = [steps[index - 1], steps.at(index)];
  return step !== undefined && isWork(step) && stepMidpoint(step) > stepMidpoint(before);
}

/** Three pips and a high tone lead into an effort. Any other change of step, and a sprint's end, gets one low tone. */
export function useCountIn(steps: Step[], { index, intoSec, leftSec }: Place): void {
  const count = useAudioPlayer(SOUNDS.count);
  const go = useAudioPlayer(SOUNDS.go);
  const ease = useAudioPlayer(SOUNDS.ease);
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
