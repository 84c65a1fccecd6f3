import type { Voice } from './voice';

/** Warm and lively; praises showing up. */
export const SPARK: Voice = {
  topics: {
    recovery: {
      why: [
        'This gentle spin is a thank-you to your legs.',
        'No heroics here, just the pleasure of pedalling.',
      ],
      how: [
        'Float along at {easy} and enjoy the view.',
        'Keep it to {easy}. Slow is a win!',
        'Spin lightly at {easy} and come home fresher.',
      ],
    },
    endurance: {
      why: [
        'Every easy ride makes your engine a little bigger.',
        'Showing up for rides like this is what makes you strong.',
        "Here's a ride to remind you why you love the bike.",
        'Quiet miles now, big smiles later!',
      ],
      how: [
        'Cruise at {easy}, relaxed enough to chat.',
        'Find your rhythm at {easy} and enjoy it.',
        'Pick a favourite road and roll along at {easy}.',
      ],
    },
    long_ride: {
      why: [
        'Adventure time! Long rides build legs that last.',
        'This is the ride that makes big days feel possible.',
      ],
      how: [
        'Pack snacks and settle in at {easy}.',
        'Roll along at {easy}, and eat before you are hungry.',
        'Go somewhere new, keeping to {easy}.',
      ],
    },
    long_ride_with_tempo: {
      why: [
        "A long ride with some spice: you'll learn how strong you still are late on.",
        'Lifting the pace on tired legs is a superpower, and you are earning it.',
      ],
      how: [
        'Cruise at {easy}, then enjoy the tempo at {main}.',
        'Have a snack, ride the tempo at {main}, and relax at {easy} otherwise.',
      ],
    },
    tempo: {
      why: [
        'Tempo is that lovely fast-but-comfortable feeling.',
        '{work} of purposeful riding will make your cruising speed climb.',
      ],
      how: ['Lock in at {main} and feel the road go by.', 'Stay smooth at {main}. You own this pace!'],
    },
    sweet_spot: {
      why: [
        'Sweet spot is tough enough to count and kind enough to finish.',
        '{work} of solid work, and every minute makes you stronger.',
        'This is where you surprise yourself with what you can hold.',
      ],
      how: ['Settle at {main}, drop your shoulders and breathe.', 'Put on a good song and hold {main}.'],
    },
    threshold: {
      why: [
        'This is the session that moves your limit!',
        "{work} at threshold: you'll be proud of this one.",
        'Comfortable with uncomfortable: that is what you are becoming.',
      ],
      how: ['Hold {main} and take it a minute at a time.', 'Start calmly, find {main}, and finish proud.'],
    },
    over_unders: {
      why: [
        'Surge, settle, repeat: soon nobody will shake you off!',
        "You're teaching your legs to bounce back while still working.",
      ],
      how: [
        'Be brave at {peak}, then find your calm at {main}.',
        'Hold {main}, and attack each over at {peak}.',
      ],
    },
    climbing: {
      why: ['Time to make friends with the hills!', 'Picture the summit: this is how you get there smiling.'],
      how: [
        'Tap it out at {main}, then fly over the top at {peak}.',
        'Stay tall at {main}, and claim the summit at {peak}.',
      ],
    },
    vo2_long: {
      why: [
        'Big breaths, big gains: this one raises your ceiling.',
        'Just {work} of hard work, and it makes everything else feel easier.',
      ],
      how: [
        'Go for {main}, and enjoy every second of rest.',
        'Aim for {main}. You are tougher than you think!',
      ],
    },
    vo2_short: {
      why: [
        'Quick bursts, quick breathers: this one flies by!',
        'You can do anything for half a minute, again and again.',
      ],
      how: ['Pop up to {main}, then spin and reset.', 'Hit {main} and tick them off one by one.'],
    },
    anaerobic: {
      why: ['Here comes your punch!', 'Short, fierce efforts give you a gear that others lack.'],
      how: [
        'Light it up at {main}, then rest like you mean it.',
        'Charge at {main}. It is over before you know it!',
      ],
    },
    sprints: {
      why: ['Time to feel properly fast!', 'Every sprint is a finish line with your name on it.'],
      how: ['Find a clear road and let fly: {main}.', 'Explode at {main}, then spin and grin.'],
    },
    race_simulation: {
      why: [
        'Attack, stay away, win the sprint: this is your race!',
        'Rehearse your winning move until it feels like yours.',
      ],
      how: [
        'Jump clear by feel, stay away at {main}, and sprint for the line.',
        'Attack by feel, hold them off at {main}, then unleash {peak}.',
      ],
    },
    openers: {
      why: [
        'A few sparks to keep your legs lively!',
        'Just a taste of speed, to remind you how good you are.',
      ],
      how: ['Zip up to {main}, then cruise.', 'Enjoy each one at {main} and finish eager.'],
    },
    test: {
      why: ["Let's see what you can do! There is no failing this one."],
      how: ['Start near {main}, then give it everything. {result}'],
    },
    group_ride: {
      why: [
        'Friends, wheels and a bit of racing: it all counts as hard training!',
        'Riding with others brings out your best.',
      ],
      how: [
        'Forget the targets, have fun, and head home on time.',
        'Take your turns, enjoy the chat, and keep an eye on the clock.',
      ],
    },
  },
  howWithLifts: [
    'Cruise at {easy}, and stretch your legs at {peak} when the pace lifts.',
    'Roll along at {easy}, and enjoy the livelier riding at {peak}.',
    'Find your rhythm at {easy}, with a little zip at {peak}.',
  ],
  now: {
    base: [
      "You're laying the foundation for everything ahead.",
      'These early weeks are all about finding your groove.',
      'One ride at a time: that is how a base gets built.',
      'Base is where good habits take root.',
      'Each base ride is a gift to your future self.',
    ],
    build: [
      "You're in the build, where it all starts to click.",
      'This block is where strong becomes stronger.',
      'Your base is ready for this.',
      'Heavy legs in the build just mean that it is working.',
      "You're in the heart of the plan now.",
    ],
    peak: [
      'This is the last big block, and you are ready for it.',
      'These are your biggest weeks, so eat well and sleep like a champion.',
      'Think how this would have felt when you started!',
      'Your goal is in sight now.',
      "It's all coming together.",
    ],
    taper: [
      'The hard work is in the bank, and your big day is close.',
      "You're tapering, so let the freshness build.",
      'Save the fireworks for your event.',
    ],
    recovery: [
      "It's a recovery week, and you get stronger as you rest.",
      'Lighter days let the last block sink in.',
      'Enjoy the breather; it is part of the plan.',
    ],
    comeback: [
      "Welcome back! We'll build up gently.",
      'There is nothing to catch up on after time off.',
      'Being back on the bike is the victory.',
    ],
    closing: [
      'You are on the home straight of this plan.',
      'The last days are light, so that you finish flying.',
      'Look how far you have come!',
    ],
    checkpoint: ['Bring fresh legs.'],
    longer: [
      "It's a little more work than the last one planned, at no higher pace.",
      'A few more minutes this time, and you are ready for them.',
      'We stretch the time, not the effort.',
    ],
    harder: [
      'The target nudges up this time, with no extra minutes of work.',
      'A touch more pace, because you are ready for it.',
    ],
    swapped: ['A fresh choice for much the same load.'],
    shortened: ['Short on time and still riding? That counts!'],
    eased: ["I've made it lighter so that you stay healthy and keen."],
  },
};
