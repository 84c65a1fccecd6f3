import type { IconName } from '@/components/ui/icon';
import type { Celebration, RideRecord } from '@/contract/records';
import { plusDays } from '@/domain/calendar';
import { METRIC_DETAILS } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';
import { formatDateRange } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { recordIn } from '@/lib/format/records';
import { formatMeasure } from '@/lib/format/units';

interface CelebrationWords {
  icon: IconName;
  label: string;
  figure: string;
  lines: string[];
}

function gainOf({ value, previousValue }: RideRecord): number {
  return value - (previousValue ?? 0);
}

/** Of several records, the one that rose by the largest share leads. */
function recordWords(records: RideRecord[], units: Units): CelebrationWords {
  const [lead, ...others] = [...records].sort((a, b) => gainOf(b) / b.value - gainOf(a) / a.value);
  const { label, sec } = METRIC_DETAILS[lead.metric];
  const gain = recordIn(units, lead.metric, gainOf(lead));
  const lines = [`${Number(gain.value) === 0 ? 'Just' : formatMeasure(gain)} above your old best`];
  if (others.length > 0) lines.push(`and ${formatCount(others.length, 'more record')}`);
  return {
    icon: 'trophy',
    label: sec ? `New ${label} record` : `${label} yet`,
    figure: formatMeasure(recordIn(units, lead.metric, lead.value)),
    lines,
  };
}

export function celebrationWords(celebration: Celebration, units: Units): CelebrationWords {
  switch (celebration.kind) {
    case 'records':
      return recordWords(celebration.records, units);
    case 'week_completed':
      return {
        icon: 'checkmark-done',
        label: 'Week completed',
        figure: `${celebration.workouts} of ${celebration.workouts}`,
        lines: [`Every workout of ${formatDateRange(celebration.monday, plusDays(celebration.monday, 6))}`],
      };
    case 'fitness_high':
      return {
        icon: 'trending-up',
        label: 'New fitness high',
        figure: `${celebration.ctl} CTL`,
        lines: ['Your highest on record'],
      };
  }
}
