import { ANALYST } from './analyst';
import type { Persona } from './persona';

/** Warm and lively; praises showing up. */
export const SPARK: Persona = {
  ...ANALYST,
  name: 'The Spark',
  style: 'Motivational',
  philosophy: "The Analyst's training, from a coach who cheers you through every ride.",
  notes: {
    recovery: [
      'This gentle spin is a thank-you to your legs. Float along at {easy}.',
      'No heroics here, just the pleasure of pedalling at {easy}.',
      'Keep it to {easy}. Slow is a win!',
      'Spin lightly at {easy} and come home fresher.',
      'A perfect ride for a coffee stop, at {easy} all the way.',
      'Enjoy the view at {easy}. You have time to look around!',
      'Be kind to yourself at {easy}.',
      'Think of {easy} as a massage on wheels.',
    ],
    endurance: [
      'Every easy ride makes your engine a little bigger. Cruise at about {easy}.',
      'Showing up for rides like this is what makes you strong. Find your rhythm near {easy}.',
      "Here's a ride to remind you why you love the bike. Roll along at about {easy}.",
      'Quiet miles now, big smiles later! Stay around {easy}.',
      'Pick a favourite road and enjoy it at about {easy}.',
      'Bring a friend or a podcast: about {easy} is chatting pace.',
      'Getting out of the door is the hard part. After that it is just {easy} or so.',
      'Drop your shoulders, wiggle your fingers and glide at about {easy}.',
      'Another {load} for the bank! Collect it at about {easy}.',
      'Try a lane that you have never ridden, keeping near {easy}.',
      'Let the day fall away at about {easy}.',
      'Smooth circles, easy breathing, about {easy}. Lovely.',
      'The best riders in the world spend most of their time at this effort. For you it is {easy}.',
      'Finish this one feeling better than you started. About {easy} will do it.',
      'Wave at everyone you meet. At about {easy} you have the breath to say hello!',
    ],
    long_ride: [
      'Adventure time! Long rides build legs that last, so settle in at about {easy}.',
      'This is the ride that makes big days feel possible. Roll along near {easy}.',
      'Go somewhere new, keeping to about {easy}.',
    ],
    late_efforts: [
      'A long ride with some spice! Cruise at {easy}, then see how strong you still are at {main}.',
      'Lifting the pace on tired legs is a superpower. Relax at {easy}, then earn it at {main}.',
      'Save the best for last: {easy} for most of the day, then {work} at {main}.',
    ],
    group_ride: [
      'Friends, wheels and a bit of racing: it all counts as hard training!',
      'Riding with others brings out your best. Forget the targets.',
      'Take your turns, enjoy the chat, and keep an eye on the clock.',
      'Have fun out there, and head home on time.',
      'Tuck in when you need a breather. That is what friends are for!',
      'Someone will sprint for a sign. It might as well be you!',
    ],
    openers: [
      'A few sparks to keep your legs lively! Zip up to {main}, then cruise.',
      'Just a taste of speed at {main}, to remind you how good you are.',
      'Enjoy each one at {main} and finish eager.',
    ],
    test: [
      "Let's see what you can do! There is no failing this one. Start near {main}, then give it everything. {result}",
      'Time to show off a little! Settle near {main}, and empty the tank at the end. {result}',
    ],
    tempo: [
      'Tempo is that lovely fast-but-comfortable feeling. Lock in at {main}.',
      '{work} of purposeful riding will make your cruising speed climb. Stay smooth at {main}.',
      'Feel the road go by at {main} and {cadence}.',
      'A little more pace, and still in control. You own {main}!',
    ],
    sweet_spot: [
      'Sweet spot is tough enough to count and kind enough to finish. Settle at {main}.',
      '{work} of solid work, and every minute makes you stronger. Hold {main}.',
      'This is where you surprise yourself with what you can hold: {main}, at {cadence}.',
      'Put on a good song and ride it at {main}.',
      'One effort at a time, at {main}. Drop your shoulders and breathe.',
    ],
    big_gear: [
      'Strong legs, coming up! Turn a big gear at {main} and {cadence}.',
      'Steep bits will hold no fear after {work} of this. Press on at {main} and {cadence}.',
      'Feel that strength at {main} and {cadence}, then dance over the top at {peak}.',
    ],
    threshold: [
      'This is the workout that moves your limit! Hold {main}.',
      "{work} at threshold: you'll be proud of this one. Take {main} a minute at a time.",
      'Comfortable with uncomfortable is what you are becoming, at {main}.',
      'Start calmly, find {main} at {cadence}, and finish proud.',
    ],
    over_unders: [
      'Surge at {peak}, settle at {main}, repeat: soon nobody will shake you off!',
      "You're teaching your legs to bounce back while still working. Be brave at {peak}, and calm at {main}.",
      'Hold {main}, and greet each over at {peak} like an old friend.',
    ],
    climbing: [
      'Time to make friends with the hills! Tap it out at {main} and {cadence}.',
      'Picture the summit. Stay tall at {main} and {cadence}, and claim it at {peak}.',
      'Find your climbing rhythm at {main} and {cadence}, then fly over the top.',
    ],
    race_simulation: [
      'Attack at {peak} and stay away at {main}: this is your race!',
      'Rehearse your winning move until it feels like yours. Jump at {peak}, and hold them off at {main}.',
    ],
    vo2_long: [
      'Big breaths, big gains! Go for {main}.',
      'Just {work} of hard work, and it makes everything else feel easier. Aim for {main}.',
      'You are tougher than you think. Ride at {main}, and enjoy every second of rest.',
      'Quick legs at {cadence}, a brave heart at {main}.',
    ],
    vo2_short: [
      'Quick bursts at {main}, quick breathers: this one flies by!',
      'You can do anything for half a minute, even {main}.',
      'Hit {main} and tick them off one by one.',
    ],
    hill_repeats: [
      'That hill is about to become yours! Climb it at {main} and {cadence}.',
      'Every summit earns a descent. Go up at {main} and {cadence}, and finish at {peak}.',
      'Short, steep and satisfying: {main} at {cadence}.',
    ],
    anaerobic: [
      'Here comes your punch! Light it up at {main}.',
      'Short, fierce efforts at {main} give you a gear that others lack.',
      'Charge at {main}. It is over before you know it!',
    ],
    sprints: [
      'Time to feel properly fast! Find a clear road and let fly.',
      'Every sprint is a finish line with your name on it.',
      'Explode at {main}, then spin and grin.',
      'Whip those pedals through {cadence}, and throw the bike at the line!',
    ],
  },
  occasions: {
    up: [
      "It's a step up from {last}, and you are ready.",
      'A little more than {last}: look at you go!',
      '{last} paves the way for this one.',
    ],
    same: [
      "It's on a par with {last}.",
      'Think of it as a cousin of {last}.',
      'Much like {last}, so you know what to expect.',
    ],
    down: [
      "It's kinder than {last}.",
      'A gentler one than {last}, so enjoy it.',
      'Less to do than in {last}!',
    ],
    felt_easy: ['You had some to spare after {last}, so here is a bigger step!'],
    struggled: ['{last} was a tough day, so this one stays within reach.'],
    base: [
      "You're laying the foundation for everything ahead.",
      'One ride at a time: that is how a base gets built.',
      'Base is where good habits take root.',
    ],
    build: [
      "You're in the build, where it all starts to click.",
      'Heavy legs in the build just mean that it is working.',
      "You're in the heart of the plan now.",
    ],
    peak: [
      'This is the last big block.',
      'These are big weeks, so sleep like a champion.',
      'Your goal is in sight now.',
    ],
    recovery: [
      "It's a light week, and you get stronger as you rest.",
      'Lighter days let the work sink in.',
      'Enjoy the breather; it is part of the plan.',
    ],
    taper: [
      'Your big day is close.',
      "You're tapering, so let the freshness build.",
      'Save the fireworks for your event.',
    ],
    comeback: [
      "Welcome back! We'll build up gently.",
      'There is nothing to catch up on after a break.',
      'Being back on the bike is the victory.',
    ],
  },
};
