import type { LocalDate } from '@/domain/calendar';

import type { FieldProps } from './field';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  /** In a browser a date can be typed, so it may lie outside `min` and `max`. */
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max: LocalDate;
}
