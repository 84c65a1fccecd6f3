import type { Voice } from '../lesson';

export const SPARK: Voice = {
  tested: [
    'Tests take courage, and you saw this one through. We build from here!',
    'Be proud of that one, because now we know just where to build from!',
  ],
  started_too_hard: [
    "You started too hard, and I love the appetite! Next time {fix}, and you'll fly at the end.",
    'That start was too hard to last. {fix} and save the fireworks for the finish!',
    'Everyone has started too hard some day, so {fix} and enjoy finishing strong.',
  ],
  stopped: [
    'This one got away, and the next is yours. {fix}!',
    'Getting on the bike still counts. Next time {fix}!',
  ],
  no_surge: ['Next time let it fly: {fix}!', "They're over in no time, so {fix}!"],
  too_weak: [
    'You showed up, and that matters. Next time {fix}, one minute at a time.',
    'Some days the legs are quiet. Fuel up, come back and {fix}!',
    'Pick your best playlist for the next one, and {fix}!',
  ],
  low_in_band: [
    'You saw it through! Now {fix}, and your level goes up too.',
    'The next level is only a few watts away, so {fix}!',
    'You hung in there. On a good day, {fix}!',
  ],
  short_warm_up: [
    'Keen to get going, I see! Treat your legs and {fix}.',
    "{fix}, and you'll love how the first effort feels.",
  ],
  too_short: [
    'You made a start! Next time {fix}.',
    'A short ride beats no ride, and on a freer day you can {fix}.',
  ],
  dropout: ['You deserve the credit for all of it, so {fix}!', "Don't let a gadget steal your glory: {fix}!"],
  faded: [
    "So close! {fix} and you'll have plenty for the finish.",
    'Have a snack early, {fix}, and that last one is yours!',
  ],
  effort_too_hard: [
    'Love the fire! {fix} and bring the rest next time.',
    'Somebody was feeling strong! {fix}, and you can feel that way all week.',
    'You have nothing to prove to me, so {fix}.',
  ],
  easy_too_hard: [
    "You've earned the easy parts, so {fix} and enjoy them.",
    'Look up, take in the view and {fix}!',
    'Bottle that energy for the hard work, and {fix}.',
  ],
  high_heart_rate: [
    'You held the watts with your heart rate working overtime! Look after yourself, and {fix}.',
    'That heart rate says it was a tough day at the office, so drink up and {fix}.',
  ],
  low_heart_rate: [
    'The same watts at a lower heart rate often means that you are fitter! Just {fix}.',
    'Your heart rate made that look easy! Enjoy it, but {fix}.',
  ],
  too_long: ["Hard to stop, isn't it? Just {fix}.", 'I love that you wanted more, so go ahead and {fix}.'],
  uneven: [
    'The strength is there. Find your rhythm and {fix}!',
    'Make a game of it, and {fix} for as long as you can.',
    "{fix}, and you'll be amazed how much easier it feels.",
  ],
  hard_done: [
    'Nailed it! Go and enjoy a good meal.',
    'That is how stronger riders are made!',
    'Remember this one the next time a workout looks scary.',
    'You stayed with it right to the end, so put your feet up!',
    'What a session! Bring that same focus next time.',
    'You earned every bit of that, and I hope you feel it!',
  ],
  long_done: [
    'That is a proper day out! Go and raid the kitchen.',
    'Rides like this make the big ones feel possible!',
    'All those hours, and you kept your head. The sofa is yours!',
  ],
  openers_done: ['Feel that snap? Hold on to it!', 'The engine is purring, so put your feet up!'],
  easy_done: [
    'Lovely riding, so {fix}!',
    'Your legs will thank you on the next hard day.',
    'One more ride in the bank, and they all add up!',
    'Holding back takes strength too, and you have it.',
    'This is the quiet work behind the big days!',
    'I hope that one left you smiling.',
    'Showing up like this is your superpower!',
    'Smooth, calm and done: just what today needed.',
    'Every easy minute is building a bigger engine!',
  ],
  stillTooWeak: [
    "You keep giving it a go, so let's blame the targets! Lower your threshold and get a win.",
    'These targets look too high for now, and easing them is the smart move!',
    'You deserve efforts that you can finish, so bring that threshold down a notch!',
    'Say yes to easier targets, and enjoy climbing back up!',
  ],
  spare: [
    "You've got this: {fix}!",
    "Here's your mission for next time: {fix}!",
    'I believe in you, so {fix}!',
  ],
  runOn: ', so go on and {fix}!',
};
