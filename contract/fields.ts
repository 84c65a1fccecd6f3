// The rules for each typed field, shared by the forms and the server so that both say the same thing.
import { z } from 'zod';

import { RANGES } from '@/domain/rider';

interface Quantity {
  label: string;
  unit: string;
  min: number;
  max: number;
  /** Rounds to a whole number. */
  whole?: boolean;
}

/** Reads "72,5", " 72.5 " and "72.5 kg" alike. Anything else is NaN. */
function readTypedNumber(typed: number | string, unit: string): number {
  if (typeof typed === 'number') return typed;
  const [, digits, suffix] = /^(\d+[.,]?\d*)\s*([a-z]*)$/.exec(typed.trim().slice(0, 32).toLowerCase()) ?? [];
  return digits && ['', unit.toLowerCase()].includes(suffix) ? Number(digits.replace(',', '.')) : NaN;
}

export function quantity({ label, unit, min, max, whole }: Quantity): z.ZodType<number, number | string> {
  const error = `${label} must be from ${min} to ${max} ${unit}.`;
  return z
    .union([z.number(), z.string()], { error })
    .transform((typed) => readTypedNumber(typed, unit))
    .pipe(z.number({ error }).min(min, { error }).max(max, { error }))
    .transform((value) => (whole ? Math.round(value) : value));
}

/** A field that may be left blank, which reads as null. */
export function orBlank<Value, Typed>(field: z.ZodType<Value, Typed>): z.ZodType<Value | null, Typed | null> {
  return z.preprocess(
    (typed: Typed | null) => (typeof typed === 'string' && typed.trim() === '' ? null : typed),
    field.nullable(),
  );
}

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function riderText(label: string, maxChars: number): z.ZodString {
  return z
    .string({ error: `${label} must be text.` })
    .trim()
    .max(maxChars, `${label} can be at most ${maxChars} characters.`)
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that can't be saved.`);
}

export const weightKgField = quantity({ label: 'Weight', unit: 'kg', ...RANGES.weightKg });
export const ftpField = quantity({ label: 'FTP', unit: 'W', whole: true, ...RANGES.ftpW });
export const thresholdHrField = quantity({
  label: 'Threshold heart rate',
  unit: 'bpm',
  whole: true,
  ...RANGES.thresholdHr,
});
export const maxHrField = quantity({
  label: 'Maximum heart rate',
  unit: 'bpm',
  whole: true,
  ...RANGES.maxHr,
});

export const dateField = z.iso
  .date({ error: 'Give the date as YYYY-MM-DD.', abort: true })
  .refine((date) => date >= '1990' && date < '2100', 'The date must be between 1990 and 2099.');

function isTimeZone(timeZone: string): boolean {
  try {
    // Newer engines also take a bare offset such as +01:00, which PostgreSQL reads with the opposite sign.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const TIME_ZONE_ERROR = 'The time zone must be an IANA name, such as Europe/Paris.';
export const timeZoneField = z.string(TIME_ZONE_ERROR).trim().refine(isTimeZone, TIME_ZONE_ERROR);

export const idField = z.guid('That is not a valid id.');
export const idParams = z.object({ id: idField });
export const instantField = z.iso.datetime();
