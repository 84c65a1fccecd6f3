import type { Voice } from '../lesson';

export const PURIST: Voice = {
  tested: [
    "A test can't be failed. Train to what it says, and easy will be truly easy.",
    'Take the number as it comes, because honest zones matter more than flattering ones.',
  ],
  started_too_hard: [
    'You started too hard. {fix}, however good the legs feel.',
    'A ride started too hard is borrowed time, so {fix}.',
    'That start was too hard, and patience is the cure: {fix}.',
  ],
  stopped: [
    'Hard days are few, so finish them. Arrive rested, {fix}.',
    'The last effort is the one you came for: {fix}.',
  ],
  no_surge: ['Short means hard, so {fix}.', 'There is no middle gear in these: {fix}.'],
  too_weak: [
    'Each ride has one job. Come to this one fresh and {fix}.',
    'Rest properly beforehand, then {fix}.',
    "{fix}, and if fresh legs can't, lower your threshold without shame.",
  ],
  low_in_band: [
    'That was the foot of the band. When the legs allow, {fix}.',
    'Finished, but only just. To move on, {fix}.',
    'We stay here until you can hold the middle, so {fix}.',
  ],
  short_warm_up: ['Earn the hard part: {fix}.', 'Never rush the easy minutes. {fix}.'],
  too_short: ['Easy time is the foundation, so {fix}.', 'Nothing replaces time in the saddle: {fix}.'],
  dropout: ['Your legs still count it, but {fix}.', 'Learn the effort by feel, and {fix}.'],
  faded: ['{fix}, no higher. The last effort is the one that matters.', 'Finish as you began: {fix}.'],
  effort_too_hard: [
    'Hard is enough. {fix} and recover in time for the next one.',
    'Training is not racing, so {fix}.',
    'Leave one effort in the legs: {fix}.',
  ],
  easy_too_hard: [
    'Easy means easy. {fix}, even uphill.',
    'The middle ground tires you and teaches little, so {fix}.',
    'Let them pass you, and {fix}.',
  ],
  high_heart_rate: [
    'A high heart rate at the right watts is your body talking. Listen, and {fix}.',
    'When heart rate and watts disagree, believe the heart: {fix}.',
  ],
  low_heart_rate: [
    'A quiet heart rate is what the easy hours buy, but {fix}.',
    'A low heart rate can be fitness or weariness, so {fix}.',
  ],
  too_long: ['More is fine, so long as you {fix}.', 'Add hours if you have them, but {fix}.'],
  uneven: [
    'Surges blur the zones. Find a quiet road and {fix}.',
    'Ease up the rises, pedal down the slopes, and {fix}.',
    'Smooth is the skill: {fix}.',
  ],
  hard_done: [
    'That is what a hard day is for. Now let the easy ones be easy.',
    'The work is done, so add nothing to it.',
    'You finished the work, and that is all that I ask.',
    'Eat, sleep, and let it sink in.',
    'Days like this come from holding back on the others.',
    'Come to the next one rested.',
  ],
  long_done: [
    'Long and unhurried is the oldest training there is, and still the best.',
    'Hours like these are what the hard days stand on.',
    'Eat well now, and ask little of tomorrow.',
  ],
  openers_done: ['The legs are awake. Now leave them alone.', 'A taste of speed is all that you needed.'],
  easy_done: [
    'That is the discipline, so {fix}.',
    'On a day like this, there is no such thing as too easy.',
    'These quiet hours are most of the training.',
    'You should finish a ride like this wanting more.',
    "There was nothing to prove, and you didn't try to.",
    'The base is built one unhurried ride at a time.',
    'What you saved today, spend on the next hard day.',
    'Keep to a pace at which you could talk in whole sentences.',
    'Restraint is a skill, and you are practising it.',
  ],
  stillTooWeak: [
    'Once is a bad day, but twice means that the targets are too high. Let them come down.',
    'Train the rider that you are today, and let the targets come down to meet you.',
    'There is no virtue in a number that you cannot hold, so take an easier one.',
    'Stop fighting these targets, and find your true threshold.',
  ],
  spare: ['Keep it simple: {fix}.', 'I ask one thing only: {fix}.', '{fix}, and be patient.'],
  runOn: ', so simply {fix}.',
};
