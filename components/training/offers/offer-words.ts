import type { IconName } from '@/components/ui/icon';
import type { AbilityOffer, LevelOffer, ThresholdOffer } from '@/domain/ability/offer';
import { formatDate } from '@/lib/format/dates';

import { THRESHOLD_WORDS } from '../thresholds/threshold-words';

interface OfferWords {
  icon: IconName;
  label: string;
  figure: string;
  message: string;
  yes: string;
  no: string;
  accepted: string;
}

function levelWords({ value, current }: LevelOffer): OfferWords {
  return {
    icon: 'trending-up',
    label: 'Ready to move up',
    figure: value,
    message: `You are completing the biggest workouts that ${current} riders get. Move up, and they can keep growing, as can your weeks.`,
    yes: `Train as ${value}`,
    no: `Stay ${current}`,
    accepted: `You now train as ${value}.`,
  };
}

function thresholdWords({ kind, value, current, cause, date }: ThresholdOffer): OfferWords {
  const { name, unit } = THRESHOLD_WORDS[kind];
  const figure = `${value} ${unit}`;
  const day = formatDate(date, 'short');
  const where = current
    ? `${Math.abs(value - current)} ${unit} ${value > current ? 'higher' : 'lower'} than the one in use`
    : `at ${figure}`;
  const [label, evidence] = {
    test: [`Your tested ${name}`, `Your test on ${day} puts`],
    best_20_minutes: [`New ${name} detected`, `Your best 20 minutes on ${day} put`],
    rides: [`New ${name} suggested`, 'Your hardest recent rides put'],
    failed_workouts: [`Lower ${name} suggested`, 'Hard workouts have been falling short, and your rides put'],
    break: [`Lower ${name} suggested`, 'Your time off the bike puts'],
    watts_per_beat: [`Lower ${name} suggested`, 'You are making fewer watts for each heartbeat, which puts'],
  }[cause];
  const sequel = current
    ? 'Use it, and your targets follow.'
    : `Use it, and ${kind === 'ftp' ? 'your targets switch to watts' : 'rides without power count towards your fitness'}.`;
  return {
    icon: kind === 'ftp' ? 'flash' : 'heart',
    label,
    figure,
    message: `${evidence} your ${name} ${where}. ${sequel}`,
    yes: `Use ${figure}`,
    no: current ? `Keep ${current} ${unit}` : 'Not now',
    accepted: `Your ${name} is now ${figure}.`,
  };
}

export function offerWords(offer: AbilityOffer): OfferWords {
  return offer.kind === 'level' ? levelWords(offer) : thresholdWords(offer);
}
