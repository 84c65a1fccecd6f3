import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { BLANK_GOAL } from '@/components/rider-forms/goal-fields';
import type { onboardingSchema } from '@/contract/account';
import { deviceTimeZone } from '@/lib/device-time-zone';

export type Answers = z.input<typeof onboardingSchema>;

/** Onboarding as the rider left it. */
export interface Draft {
  step: number;
  answers: DefaultValues<Answers>;
}

const keyOf = (riderId: string): string => `onboarding:${riderId}`;

function firstAnswers(): DefaultValues<Answers> {
  return {
    profile: { weightKg: '', units: 'metric', timeZone: deviceTimeZone() ?? 'UTC' },
    availability: [
      { weekday: 2, minutes: 60, isGroupRide: false },
      { weekday: 4, minutes: 60, isGroupRide: false },
      { weekday: 6, minutes: 120, isGroupRide: false },
    ],
    goal: BLANK_GOAL,
  };
}

export async function readDraft(riderId: string): Promise<Draft> {
  const stored = await AsyncStorage.getItem(keyOf(riderId));
  return stored ? JSON.parse(stored) : { step: 0, answers: firstAnswers() };
}

export function keepDraft(riderId: string, draft: Draft): Promise<void> {
  return AsyncStorage.setItem(keyOf(riderId), JSON.stringify(draft));
}

export function forgetDraft(riderId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(riderId));
}
