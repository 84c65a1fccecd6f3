import type { Voice } from './voice';

/** Spare and firm; easy is easy and hard is hard. */
export const PURIST: Voice = {
  topics: {
    recovery: {
      why: ['This is rest, taken on a bike.', 'Turn the legs over. Nothing more.'],
      how: [
        'Stay within {easy}. Let everyone pass.',
        'Small gear, {easy}.',
        'If {easy} feels too slow, it is right.',
      ],
    },
    endurance: {
      why: [
        'Easy riding builds the engine.',
        'Easy days pay for hard days.',
        'Most good training looks like this: quiet and unremarkable.',
        'The discipline here is holding back.',
      ],
      how: [
        'Stay around {easy}, able to talk.',
        'Keep to {easy}, even uphill.',
        'Settle at {easy}. Chase no one.',
      ],
    },
    long_ride: {
      why: ['Nothing replaces a long, easy ride.', 'Let the distance do the work, not the pace.'],
      how: [
        'Stay around {easy}. Eat early.',
        'Keep to {easy}, and gear down for hills.',
        'Ride at {easy} and come home with something left.',
      ],
    },
    long_ride_with_tempo: {
      why: ['A long ride, with a rare visit to the middle ground.'],
      how: ['Tempo at {main}. All the rest at {easy}.'],
    },
    tempo: {
      why: ['Tempo is the middle ground. Visit it rarely.'],
      how: ['Hold {main} and no more.'],
    },
    sweet_spot: {
      why: ['Sweet spot is not my way, but it is honest work.'],
      how: ['Hold {main}, and treat it as a hard day.'],
    },
    threshold: {
      why: [
        'This is what the easy days were for.',
        'Long, hard efforts teach you to stay at your limit.',
        '{work} of real work. No middle ground.',
      ],
      how: ['Work at {main}. Rest very easy.', 'Hold {main} from the first minute to the last.'],
    },
    over_unders: {
      why: [
        'Hard, then harder. You learn to recover without resting.',
        'The road never holds one pace. Nor does this.',
      ],
      how: ['Under at {main}, over at {peak}.', 'Rise to {peak}. Return to {main}, not below.'],
    },
    climbing: {
      why: ['A climb hides nothing.', 'You learn to climb by climbing: {work} of it.'],
      how: ['Seated at {main}. Over the top at {peak}.', 'Still shoulders at {main}, then finish at {peak}.'],
    },
    vo2_long: {
      why: [
        'Hard means hard: {work} near your aerobic limit.',
        'These efforts raise the ceiling. Everything else rises under it.',
      ],
      how: ['Work at {main}. Barely pedal afterwards.', 'Hold {main}. End as you began.'],
    },
    vo2_short: {
      why: [
        'Short bursts, short rests. The heart never comes down.',
        '{work} of hard riding, in pieces you can bear.',
      ],
      how: ['On at {main}. Off means off.', 'Every burst at {main}. Count only this one.'],
    },
    anaerobic: {
      why: [
        'Brief and severe. This is how attacks are made.',
        'A little of this goes a long way: {work} is enough.',
      ],
      how: ['Each at {main}. Take the whole rest.', 'Commit to {main}. Stop when you cannot reach it.'],
    },
    sprints: {
      why: ['All or nothing: the purest session there is.', 'Speed comes from full effort on fresh legs.'],
      how: ['Sprint at {main}. Then hardly pedal.', 'Give each one everything: {main}.'],
    },
    race_simulation: {
      why: ['Attack, hold, sprint. That is racing.', 'Practise the move before you need it.'],
      how: [
        'Go clear by feel, hold {main}, then empty the legs.',
        'Attack by feel. Hold the gap at {main}. Sprint at {peak}.',
      ],
    },
    openers: {
      why: ['Wake the legs. Do not tire them.', 'A reminder of speed, and no more.'],
      how: ['Touch {main}, then ride easy.', 'Each at {main}. Finish wanting more.'],
    },
    test: {
      why: ['To keep easy and hard apart, we must know where the line is.'],
      how: ['Begin near {main}. End empty. {result}'],
    },
    group_ride: {
      why: [
        'A group ride is never easy, so it counts as hard.',
        'Company makes you ride hard. We plan for that.',
      ],
      how: [
        'No targets. Go home on time.',
        'Ride the hills hard, sit in for the rest, and keep to the time.',
      ],
    },
  },
  howWithLifts: [
    'Ride at {easy}. Lift to {peak}, still able to talk.',
    'Mostly {easy}, some at {peak}. Brisk is not hard.',
    'Settle at {easy}. When the pace lifts, stop at {peak}.',
  ],
  now: {
    base: [
      'Base takes patience.',
      'It is early. There is no hurry.',
      'In base, turning up is most of it.',
      'The foundation comes first.',
      'What you lay down now carries the season.',
    ],
    build: [
      'In the build, the contrast matters most.',
      'Tired legs are part of the build.',
      'The middle of a plan is where it is won.',
      'The work is growing. Keep it clean.',
      'The base is laid; now we build on it.',
    ],
    peak: [
      'This is the last full block. Waste nothing.',
      'These are the biggest weeks. Sleep well.',
      'Little is left to add. Sharpen what you have.',
      'The goal is near. Change nothing.',
      'At the peak, do exactly what is written.',
    ],
    taper: [
      'The work is done. Arrive fresh.',
      'In the taper, less is the training.',
      'Restless legs before an event are a good sign.',
    ],
    recovery: [
      'You grow in the recovery week.',
      'The block is over. Let it settle.',
      'Rest is part of the work.',
    ],
    comeback: [
      'You have been off. Return slowly.',
      'Lost days are not made up.',
      'First the habit, then the load.',
    ],
    closing: [
      'The plan is nearly done. Freshen up.',
      'Nothing is left to gain by straining.',
      'End the plan rested.',
    ],
    checkpoint: ['Come to it rested.'],
    longer: [
      'Longer than the last one planned, and no harder.',
      'More minutes, no more pace.',
      'We add time and nothing else.',
    ],
    harder: [
      'A little harder than the last one planned, and no longer.',
      'The pace rises. The minutes do not.',
    ],
    swapped: ['A different road to much the same load.'],
    shortened: ['Time is short, so only the core remains.'],
    eased: ['I have eased it. More would do harm.'],
  },
};
