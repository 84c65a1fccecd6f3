import { midnightOf, plusDays } from '@/domain/calendar';

import type { RiderScope } from '../riders/rider-scope';

export function riderDay({ today, profile: { timeZone } }: RiderScope): {
  dayStartsAt: Date;
  dayEndsAt: Date;
} {
  return { dayStartsAt: midnightOf(today, timeZone), dayEndsAt: midnightOf(plusDays(today, 1), timeZone) };
}
