// The week's one thing to work on: health first, then load, then how the workouts were ridden.
import { groupBy, maxBy, uniq } from 'es-toolkit';

import type { LessonKind } from '../../score/advice/lesson';
import { VERY_HARD } from '../outcome';
import {
  dayName,
  inTurn,
  keyRides,
  keyRidesFallenShort,
  listWords,
  LOAD_SHARE,
  loadShare,
  missedKeyWorkouts,
  plannedTss,
  type ReviewFacts,
  riddenTss,
  type WeekRide,
} from './week';

export interface Focus {
  title: string;
  text: string;
}

/** Ways to say one thing. */
type Wordings = [title: string, text: string][];

const LESSONS: Partial<Record<LessonKind, (days: string) => Wordings>> = {
  started_too_hard: (days) => [
    [
      'Start easier.',
      `On ${days} the early watts cost you later. Hold the bottom of the band until halfway.`,
    ],
    [
      'Save something for the end.',
      `You went out too hard on ${days}. The first effort should feel almost too easy.`,
    ],
  ],
  stopped: (days) => [
    [
      'Ease off before you stop.',
      `You ended early on ${days}. A last effort a little under target still trains you.`,
    ],
    [
      'Get to the last effort.',
      `Some work was left on ${days}. Take an extra two minutes of rest if that gets you there.`,
    ],
  ],
  too_weak: (days) => [
    [
      'Arrive fuelled.',
      `You were under target on ${days}. Eat some carbohydrate an hour or two before you ride.`,
    ],
    [
      'Give hard days your best legs.',
      `The targets were out of reach on ${days}. Keep the day before truly easy, and sleep well.`,
    ],
  ],
  no_surge: (days) => [
    [
      'Commit to short efforts.',
      `On ${days} they barely moved your heart rate. Go hard from the first pedal stroke.`,
    ],
    [
      'Make short efforts count.',
      `Your heart rate hardly rose for them on ${days}. Ride them by feel, and finish each one breathless.`,
    ],
  ],
  faded: (days) => [
    [
      'Finish as you start.',
      `Your last effort faded on ${days}. Drink and eat in the rests, before you need to.`,
    ],
    ['Protect the last effort.', `It slipped on ${days}. Ride the first ones at the bottom of the band.`],
  ],
  easy_too_hard: (days) => [
    [
      'Keep easy days easy.',
      `You rode over the easy target on ${days}. Stay at a pace where you can talk in full sentences.`,
    ],
    [
      'Slow down to speed up.',
      `The easy riding on ${days} was too brisk. What you save there goes into your key workouts.`,
    ],
  ],
  effort_too_hard: (days) => [
    [
      'Trust the targets.',
      `You rode over them on ${days}. If they feel easy, rate the ride so, and the next one grows.`,
    ],
    ['Stay inside the band.', `The efforts on ${days} were over it. That adds more fatigue than fitness.`],
  ],
  high_heart_rate: (days) => [
    [
      'Look after your recovery.',
      `Your heart rate ran high for the watts on ${days}. Sleep, water and a fan all bring it down.`,
    ],
    [
      'Keep an eye on your heart rate.',
      `On ${days} it was high for the power. If that goes on, take an extra easy day.`,
    ],
  ],
  short_warm_up: (days) => [
    ['Warm up in full.', `You cut it short on ${days}. Those minutes make the first effort much easier.`],
    [
      "Don't rush the start.",
      `The warm-up on ${days} was brief. If time is short, shorten the workout in the app instead.`,
    ],
  ],
  uneven: (days) => [
    ['Ride more smoothly.', `Your pace wandered on ${days}. Change gear early, and keep pedalling downhill.`],
    [
      'Find a steadier road.',
      `The effort came in surges on ${days}. A long drag or a quiet loop makes targets easier to hold.`,
    ],
  ],
};

const HABITS: Wordings = [
  ['Sleep.', 'Fitness is built between rides, and half an hour more in bed does more than any gadget.'],
  [
    'Eat after hard rides.',
    'A meal with carbohydrate and protein within the hour gets you ready for the next one.',
  ],
  ['Relax your upper body.', 'When an effort bites, drop your shoulders and loosen your grip.'],
  ['Drink early.', 'Start each ride with a full bottle, and finish about one an hour.'],
  ['Check your bike.', 'Five minutes on tyres, chain and brakes can save a whole workout.'],
  [
    'Get ready the night before.',
    'With your kit laid out and your bottles filled, all of your time goes into riding.',
  ],
];

function daysOf(rides: { date: string }[]): string {
  return listWords.format(uniq(rides.map(dayName)));
}

function health({ last, current, today }: ReviewFacts): Wordings | null {
  const illnesses = [...last.timeOff, ...current.timeOff].filter(
    ({ kind, from }) => kind === 'ill' && from <= today,
  );
  if (illnesses.some(({ to }) => to >= today))
    return [
      ['Get well.', 'Nothing that you could ride now would make you fitter. The plan will wait.'],
      ['Rest.', 'Stay off the bike until you have had a full day without symptoms.'],
    ];
  if (illnesses.length === 0) return null;
  return [
    ['Come back gently.', 'Your heart rate may run high after illness. If symptoms return, stop.'],
    ["Don't chase the lost days.", 'Fitness comes back quickly after illness, as long as you let it.'],
  ];
}

function load({ last }: ReviewFacts): Wordings | null {
  const figures = `${riddenTss(last)} TSS against ${plannedTss(last)} planned`;
  if (loadShare(last) > LOAD_SHARE.high)
    return [
      ['Let it sink in.', `You rode ${figures}. Add nothing extra this week.`],
      ['Leave room to recover.', `The week came to ${figures}. Keep any extra riding short and easy.`],
    ];
  if (last.rides.length === 0)
    return [
      ['Get one ride in.', 'Make it short and easy. The first one is the only hard part.'],
      ['Start small.', 'Half an hour at a gentle pace is enough to get going.'],
    ];
  const missed = missedKeyWorkouts(last);
  if (missed.length > 0)
    return [
      [
        'Put key workouts first.',
        `You didn't get to ${listWords.format(missed.map(({ title }) => title))}. When time is short, let an easy ride go instead.`,
      ],
      [
        'Shorten rather than miss.',
        `The key work on ${daysOf(missed)} went unridden. A shorter version keeps most of its benefit.`,
      ],
    ];
  if (loadShare(last) >= LOAD_SHARE.low || last.isRecovery) return null;
  return [
    [
      'Find the easy hours.',
      `You rode ${figures}. If your week has changed, change your training days to match.`,
    ],
    ['Plan for the time you have.', `The week came to ${figures}. Tap a day in Plan to give it less time.`],
  ];
}

function shortfalls({ last }: ReviewFacts): Wordings | null {
  const short = keyRidesFallenShort(last);
  if (short.length < 2) return null;
  return [
    [
      'Let the targets come to you.',
      `${daysOf(short)} fell short, so your threshold may be set too high. Take a lower one if it is offered.`,
    ],
    [
      'Check your threshold.',
      `The work on ${daysOf(short)} was out of reach. A lower figure, set in Progress, would train you better.`,
    ],
  ];
}

function execution({ last }: ReviewFacts): Wordings | null {
  const byLesson: Partial<Record<string, WeekRide[]>> = groupBy(last.rides, ({ lesson }) => lesson ?? 'none');
  const found = Object.entries(LESSONS).map(([lesson, words]) => ({ rides: byLesson[lesson] ?? [], words }));
  const commonest = maxBy(found, ({ rides }) => rides.length);
  return commonest?.rides.length ? commonest.words(daysOf(commonest.rides)) : null;
}

function ratings({ last }: ReviewFacts): Wordings | null {
  const draining = keyRides(last).filter(({ feel }) => feel && feel >= VERY_HARD);
  if (draining.length < 2) return null;
  return [
    [
      'Recover as hard as you ride.',
      `${daysOf(draining)} took a lot out of you. Eat well, and keep the days between truly easy.`,
    ],
    [
      'Say when your legs are tired.',
      `You had to dig deep on ${daysOf(draining)}. One tap before a workout offers a lighter one.`,
    ],
  ];
}

export function focusOf(facts: ReviewFacts): Focus {
  const wordings =
    health(facts) ?? load(facts) ?? shortfalls(facts) ?? execution(facts) ?? ratings(facts) ?? HABITS;
  const [title, text] = inTurn(facts.last, wordings);
  return { title, text };
}
