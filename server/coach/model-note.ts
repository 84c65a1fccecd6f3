// A model's note may hold no figure of its own, so none can contradict the workout.
import type { ModelWorkout } from './model-answer';

export const NOTE_CHARS = { min: 40, max: 260 } as const;

const NAMES_WITH_DIGITS = /VO2|30\/30/gi;
const NUMBER =
  /\p{N}|\b(two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six|seven|eigh|nine)teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|twice|(an|one)[ -](hour|minute))\b/iu;
const NAMED_DAY = /\b((mon|tues|wednes|thurs|fri|satur|sun|yester)day|tomorrow|weekend)s?\b/i;

/** Completes "The note …", or is null for a note that can be shown. */
export function noteFault({ note, set }: ModelWorkout): string | null {
  if (note.length < NOTE_CHARS.min || note.length > NOTE_CHARS.max || /[\p{Cc}\p{Cs}]/u.test(note)) {
    return `must be one line of ${NOTE_CHARS.min} to ${NOTE_CHARS.max} characters`;
  }
  if (NUMBER.test(note.replace(NAMES_WITH_DIGITS, ''))) return 'must hold no number, in digits or in words';
  if (NAMED_DAY.test(note)) return 'must name no day';
  if (!note.includes('{main}')) return 'must give the target as {main}';
  return !set && /\{(work|peak)\}/.test(note) ? "can't use {work} or {peak} without a set" : null;
}
