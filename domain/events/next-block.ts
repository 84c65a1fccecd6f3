import type { EventType, Focus, Goal, RaceFormat } from '../rider';

export interface NextBlock {
  focus: Focus;
  reason: string;
}

const AFTER_LONG_RIDES: NextBlock = {
  focus: 'ftp',
  reason: 'After a plan of long rides, more power is the quickest way to go faster.',
};
const AFTER_INTENSITY: NextBlock = {
  focus: 'endurance',
  reason: 'After so much hard work, steady hours rebuild the base under it.',
};

/** Each block trains what the last one left alone. */
const NEXT_BLOCKS: Record<Focus | EventType | RaceFormat, NextBlock> = {
  endurance: AFTER_LONG_RIDES,
  gran_fondo: AFTER_LONG_RIDES,
  sportive: AFTER_LONG_RIDES,
  ftp: {
    focus: 'climbing',
    reason: 'Surges and long climbs put steady power to work, and give it a new spur.',
  },
  sprint: { focus: 'ftp', reason: 'A higher FTP gets you to the sprint fresher.' },
  climbing: AFTER_INTENSITY,
  race: AFTER_INTENSITY,
  road: AFTER_INTENSITY,
  criterium: AFTER_INTENSITY,
  time_trial: AFTER_INTENSITY,
  hill_climb: AFTER_INTENSITY,
};

export function nextBlockAfter(goal: Goal): NextBlock {
  return NEXT_BLOCKS[goal.kind === 'focus' ? goal.focus : (goal.raceFormat ?? goal.eventType)];
}
