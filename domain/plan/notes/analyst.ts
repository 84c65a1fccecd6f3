import type { Voice } from './voice';

/** Precise and unhurried; explains by cause and measurement. */
export const ANALYST: Voice = {
  topics: {
    recovery: {
      why: [
        'At only {load}, this spin lets fatigue fall.',
        'Light pedalling keeps the legs moving at almost no cost.',
      ],
      how: [
        'Stay within {easy}; lower is fine.',
        'Treat the top of {easy} as a ceiling.',
        'Small gear, flat road, {easy}.',
      ],
    },
    endurance: {
      why: [
        'This adds {load} of aerobic work for little fatigue.',
        'Easy volume is what lets you absorb the hard sessions.',
        'Time at this pace teaches your muscles to spare carbohydrate.',
        'Regular easy riding is the cheapest fitness there is.',
      ],
      how: [
        'Spend most of it at {easy}.',
        'Sit at {easy} and keep the pressure even.',
        'Aim for {easy}, with as little coasting as you can.',
      ],
    },
    long_ride: {
      why: [
        'Duration trains fatigue resistance, and this is {load} of it.',
        'The last third of a long ride is where durability improves.',
      ],
      how: [
        'Hold {easy} and eat from the first hour.',
        'Keep to {easy}, on the hills too.',
        'Start at the low end of {easy} and finish no slower.',
      ],
    },
    long_ride_with_tempo: {
      why: [
        '{work} of tempo inside a long ride tests your pace on tired legs.',
        'Tempo late in a ride shows how well your fitness lasts.',
      ],
      how: [
        'Cruise at {easy}, and lift to {main} for the tempo.',
        'Eat before the tempo, ride it at {main}, and keep the rest at {easy}.',
      ],
    },
    tempo: {
      why: [
        '{work} of tempo builds muscular endurance at a modest cost.',
        'Tempo raises the pace that you can hold for hours.',
      ],
      how: ['Hold {main} with an even cadence.', 'Settle at {main}; going over only adds fatigue.'],
    },
    sweet_spot: {
      why: [
        '{work} at sweet spot gives most of the gain of threshold for less fatigue.',
        'Sweet spot has the best return per minute that I can offer.',
        'Time just under threshold pushes it up from below.',
      ],
      how: [
        'Ride the work at {main}, as evenly as you can.',
        'Hold {main}, and finish as strongly as you start.',
      ],
    },
    threshold: {
      why: [
        '{work} at threshold is the most direct way to raise it.',
        'Work at threshold extends how long you can stay there.',
        'This trains you to clear lactate as fast as you make it.',
      ],
      how: [
        'Target {main}: even pacing tells me more than a big start.',
        'Ease up to {main}, then hold it level.',
      ],
    },
    over_unders: {
      why: [
        'Crossing threshold and back trains you to recover under load.',
        '{work} around threshold, with surges, mirrors real changes of pace.',
      ],
      how: [
        'Unders at {main}, overs at {peak}; the unders matter most.',
        'Lift to {peak}, then settle at {main} without easing further.',
      ],
    },
    climbing: {
      why: [
        'Climbs reward steady power, so here is {work} of climbing work.',
        'This rehearses a climb: a long, even effort and a push at the top.',
      ],
      how: [
        'Stay seated at {main}, then go over the top at {peak}.',
        'Use a hill or a big gear at {main}, and finish at {peak}.',
      ],
    },
    vo2_long: {
      why: [
        '{work} at VO2 max lifts the ceiling above your threshold.',
        'Efforts this long keep oxygen uptake near its peak.',
      ],
      how: [
        'Ride the work at {main} and recover fully.',
        'Aim for {main}; a fast start costs you the finish.',
      ],
    },
    vo2_short: {
      why: [
        'Short rests keep oxygen uptake high, so you collect {work} of hard work.',
        'Broken efforts reach VO2 max with less strain on the legs.',
      ],
      how: [
        'Hit {main} on each burst and keep pedalling between.',
        'Hold every burst at {main}, the early ones included.',
      ],
    },
    anaerobic: {
      why: [
        'These efforts enlarge the reserve that you spend above threshold.',
        '{work} well above VO2 max trains you to repeat attacks.',
      ],
      how: [
        'Ride each at {main} and take all of the rest.',
        'Aim for {main}, and stop if you fall well short.',
      ],
    },
    sprints: {
      why: [
        'Maximal efforts recruit fibres that steady riding never reaches.',
        'Peak power improves only when each sprint starts fresh.',
      ],
      how: ['Sprint at {main}, then spin until fully recovered.', 'Jump hard and hold on: {main}.'],
    },
    race_simulation: {
      why: [
        'Races turn on one pattern: attack, hold the gap, sprint.',
        'This is {work} of the efforts that decide a race, in race order.',
      ],
      how: [
        'Attack by feel, settle at {main} and save a full sprint.',
        'Judge the attack by feel, hold the gap at {main}, then sprint at {peak}.',
      ],
    },
    openers: {
      why: [
        '{work} of intensity keeps you sharp and adds almost no fatigue.',
        'A few brief efforts stop rested legs from going flat.',
      ],
      how: ['Ride each at {main}, and add nothing.', 'Touch {main}, then go back to easy.'],
    },
    test: {
      why: ['Every target rests on your threshold, so we measure it.'],
      how: ['Start near {main} and finish with nothing left. {result}'],
    },
    group_ride: {
      why: [
        'I count your group ride as a hard day, at about {load}.',
        'A group supplies surges that are hard to copy alone.',
      ],
      how: [
        'There are no targets; just keep to the planned time.',
        'Ignore the numbers and turn for home on time.',
      ],
    },
  },
  howWithLifts: [
    'Cruise at {easy}, and lift to {peak} where the steps say so.',
    'Most of it is at {easy}; the brisker riding, at {peak}, is still aerobic.',
    'Sit at {easy}, and go no higher than {peak} when the pace lifts.',
  ],
  now: {
    base: [
      'Base work now sets how much you can handle later.',
      'In base, consistency counts more than any one ride.',
      'The harder blocks will build on this.',
      'Load rises slowly in base, so that tendons keep up with lungs.',
      'Aerobic gains take the longest, which is why they come first.',
    ],
    build: [
      'In the build, each ride supports a rising workload.',
      'This block turns your base into specific fitness.',
      'Some fatigue is expected in the build; the recovery week clears it.',
      'The week is balanced as a whole, and this is its share.',
      'The build works only if each ride stays on target.',
    ],
    peak: [
      'This is the last block in which fitness can still rise.',
      'Load is near its highest, so sleep and food count as training.',
      'This late in the plan, I would rather you finish fresh than add more.',
      'In the peak block, precision beats extra effort.',
      'Every ride in this block is sized around your goal.',
    ],
    taper: [
      'In the taper, fatigue falls much faster than fitness.',
      'Volume is down so that form can rise for your event.',
      'Extra work this close to the event would only cost form.',
    ],
    recovery: [
      'A recovery week is when the last block becomes fitness.',
      'Load is down on purpose while you absorb the block.',
      'Lighter days now make room for the next step.',
    ],
    comeback: [
      'After time off, load goes back up in steps.',
      'I have kept it light while you find your rhythm again.',
      'A gradual return costs less than a setback.',
    ],
    closing: [
      'The plan ends light so that your gains can show.',
      'The work is done; now fatigue needs to clear.',
      'These last days trade load for freshness.',
    ],
    checkpoint: ['It gives a true reading only on rested legs.'],
    longer: [
      'It adds time to the last one planned, but no intensity.',
      'One variable moves at a time, and here it is duration.',
      'The step up is in minutes, not in effort.',
    ],
    harder: [
      'The target is up a little on the last one, with no added work time.',
      'One variable moves at a time, and here it is intensity.',
    ],
    swapped: ['Its load is close to that of the workout it replaces.'],
    shortened: ['It is cut to fit the time that you have.'],
    eased: ['I have eased it to keep your load within safe limits.'],
  },
};
