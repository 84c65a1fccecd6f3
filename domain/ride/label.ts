const MAX_CHARS = 120;
// Control characters, and the halves of surrogate pairs, which PostgreSQL can't store.
const UNPRINTABLE = /[\s\p{Cc}\p{Cs}]+/gu;

/** A name from a file or a source as one storable line, or null when nothing is left of it. */
export function cleanLabel(text: string | null): string | null {
  const line = (text ?? '').replace(UNPRINTABLE, ' ').trim();
  return line.slice(0, MAX_CHARS).replace(UNPRINTABLE, ' ').trimEnd() || null;
}
