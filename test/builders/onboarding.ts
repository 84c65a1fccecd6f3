import type { InputOf } from '@/contract/routes';

type Answers = InputOf<'onboard'>['body'];
export type AnswerChanges = Partial<Omit<Answers, 'profile'>> & { profile?: Partial<Answers['profile']> };

export function onboardingAnswers({ profile, ...rest }: AnswerChanges = {}): Answers {
  return {
    profile: {
      weightKg: 72,
      level: 'intermediate',
      timeZone: 'Europe/Paris',
      ftpW: 250,
      thresholdHr: 160,
      maxHr: 180,
      ...profile,
    },
    availability: [
      { weekday: 2, minutes: 60 },
      { weekday: 4, minutes: 75 },
      { weekday: 6, minutes: 150 },
      { weekday: 0, minutes: 90 },
    ],
    goal: { kind: 'focus', focus: 'ftp' },
    personaId: 'data',
    ...rest,
  };
}
