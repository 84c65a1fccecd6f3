import AsyncStorage from '@react-native-async-storage/async-storage';
import { merge } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';

import { BLANK_GOAL } from '@/components/rider-forms/goal-fields';
import type { onboardingSchema } from '@/contract/account';
import type { Units } from '@/domain/rider';
import { deviceTimeZone } from '@/lib/device-time-zone';

/** The age is only for an estimate, and never leaves the device. */
export type Answers = z.input<typeof onboardingSchema> & { age?: number };

/** Onboarding as the rider left it. */
export interface Draft {
  step: number;
  answers: DefaultValues<Answers>;
}

const keyOf = (riderId: string): string => `onboarding:${riderId}`;

/** A browser knows only its region. */
function deviceUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  return (measurementSystem ?? regionCode?.toLowerCase()) === 'us' ? 'imperial' : 'metric';
}

function firstAnswers(): DefaultValues<Answers> {
  return {
    profile: { weightKg: '', units: deviceUnits(), timeZone: 'UTC' },
    availability: [
      { weekday: 2, minutes: 60, isGroupRide: false },
      { weekday: 4, minutes: 60, isGroupRide: false },
      { weekday: 6, minutes: 120, isGroupRide: false },
    ],
    goal: BLANK_GOAL,
  };
}

/** In the time zone where the rider is now. */
export async function readDraft(riderId: string): Promise<Draft> {
  const stored = await AsyncStorage.getItem(keyOf(riderId));
  const draft: Draft = stored ? JSON.parse(stored) : { step: 0, answers: firstAnswers() };
  return merge(draft, { answers: { profile: { timeZone: deviceTimeZone() } } });
}

export function keepDraft(riderId: string, draft: Draft): Promise<void> {
  return AsyncStorage.setItem(keyOf(riderId), JSON.stringify(draft));
}

export function forgetDraft(riderId: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(riderId));
}
