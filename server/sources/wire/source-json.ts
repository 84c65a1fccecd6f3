import { isInteger, parse } from 'lossless-json';
import { z } from 'zod';

/** Strava's and Garmin's ids have 64 bits, which `JSON.parse` would round. Here they come out as text. */
export function parseSourceJson(text: string): unknown {
  return parse(text, null, (digits) => {
    const value = Number(digits);
    return !Number.isSafeInteger(value) && isInteger(digits) ? digits : value;
  });
}

/** Holds nothing that could change the path of a URL. */
export const sourceId = z.union([z.int(), z.string().regex(/^[\w-]{1,100}$/)]).transform(String);

/** A field that a source may leave out, or give in a form that we don't know. */
export function orNull<Value>(field: z.ZodType<Value>): z.ZodType<Value | null> {
  return field.nullable().catch(null);
}

/** A list in which one unreadable item doesn't cost the others. */
export function readableItems<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(orNull(item)).transform((items) => items.filter((read) => read !== null));
}
