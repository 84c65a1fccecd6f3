import type { Voice } from '../lesson';

export const ANALYST: Voice = {
  tested: [
    'A test outranks any estimate, so this is the figure that your targets should follow.',
    'If that was your limit, targets set from this figure will fit.',
  ],
  started_too_hard: [
    'You started too hard, and fatigue grows much faster than pace. {fix} and you will deliver more in all.',
    'The finish paid for a start that was too hard, so {fix}.',
    'An even ride beats one started too hard: {fix}.',
  ],
  stopped: [
    'The whole workout at the foot of the band trains more than part of it, so {fix}.',
    'Most of the gain comes in the last minutes of work. If you have the time and the legs, {fix}.',
  ],
  no_surge: [
    'A full effort lifts it within half a minute, so {fix}.',
    'Short efforts only work when they are hard: {fix}.',
  ],
  too_weak: [
    'The planned stimulus starts at the foot of the band, so {fix}.',
    'Next time {fix}. If that is out of reach on fresh legs, your threshold is set too high.',
    'Below the band it becomes a different workout: {fix}.',
  ],
  low_in_band: [
    'Levels rise from near the middle of the band, so {fix} when you can.',
    'The foot of the band holds your level without raising it: {fix}.',
    'A few watts more would earn the next step, so {fix}.',
  ],
  short_warm_up: [
    'A first effort costs more on cold legs, so {fix}.',
    'When time is tight, trim the end of the ride instead and {fix}.',
  ],
  too_short: ['Load grows with every minute, so {fix} when you can.', 'To earn the planned load, {fix}.'],
  dropout: ['{fix}, so that every effort is counted.', 'A gap in the data hides work that you did: {fix}.'],
  faded: [
    '{fix} and eat early, so that the last matches the first.',
    'A late fade usually comes down to pacing or fuel, so {fix} and drink between efforts.',
  ],
  effort_too_hard: [
    '{fix}: above that, fatigue grows faster than fitness.',
    'The extra comes out of your next hard day, so {fix}.',
    '{fix}. If the band always feels easy, your threshold may have risen.',
  ],
  easy_too_hard: [
    '{fix}, and spend the difference on the hard work.',
    'That pace adds more fatigue than fitness, so {fix}.',
    'The week is costed on easy riding being easy: {fix}.',
  ],
  high_heart_rate: [
    'The watts were right, but heat, fatigue or a cold can all raise their cost in heart rate. Drink well, and {fix}.',
    'One high heart rate is a reading and not yet a trend, but {fix}.',
  ],
  low_heart_rate: [
    'A lower heart rate for the same watts is usually fitness and sometimes deep fatigue, so {fix}.',
    'More watts for each heartbeat is the trend we want, but {fix}.',
  ],
  too_long: [
    'Extra minutes are unplanned load, so {fix}.',
    'The rest of the week assumes the planned load: {fix}.',
  ],
  uneven: [
    'Watch the lap average and {fix} from the first minute.',
    'A surge costs more than the lull after it saves, so {fix}.',
    'Change gear before the road does, and {fix}.',
  ],
  hard_done: [
    'That is the stimulus this workout was built for, so {fix}.',
    'The gain arrives while you recover, so eat within the hour and sleep well.',
    'Keep the same effort and let the extra minutes do the work as the sessions grow.',
    'Efforts that you can repeat are the ones that raise your level.',
    'A finished session is worth more than a harder one abandoned, so keep choosing control.',
    'Note what you ate and how you warmed up, because it worked.',
  ],
  long_done: [
    'The last hour of a long ride is where endurance is built, so keep the early hours as calm as these.',
    'A ride this long empties the stores, so make the next meal a big one.',
    'Long rides are your best rehearsal for eating and drinking, so note what sat well.',
  ],
  openers_done: [
    'That is enough to keep the legs sharp and too little to tire them.',
    'More would only cost freshness now, so rest.',
  ],
  easy_done: [
    'That is aerobic training at very little cost, so {fix}.',
    'Riding this easy leaves the hard days their full effect.',
    'Fitness is a six-week average, and rides like this hold it up.',
    'The gain here comes from the minutes, so there is no need to add pace.',
    'Low strain today means better numbers on your next hard day.',
    'Easy volume is the cheapest fitness there is.',
    'Use rides like this to practise eating and drinking on the move.',
    'Over weeks, this pace should come to cost you less.',
    'Consistency predicts progress better than any single ride does.',
  ],
  stillTooWeak: [
    'Falling short again points to the targets and not to you, so check that your threshold is not set too high.',
    'A repeated shortfall is a measurement: lower your threshold until you can finish the efforts.',
    'Efforts that you can complete train more than ones that you chase, so take any easier targets on offer.',
    'A fresh test would show where your targets really belong.',
  ],
  spare: ['Next time, {fix}.', 'The numbers point one way: {fix}.', 'For the best return, {fix}.'],
  runOn: ', so {fix}.',
};
