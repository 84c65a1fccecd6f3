import { assert, bigInt, property } from 'fast-check';
import { expect, it } from 'vitest';

import { parseSourceJson, sourceId } from '../source-json';

it('keeps every digit of any 64-bit id', () => {
  assert(
    property(bigInt({ min: 0n, max: 2n ** 63n - 1n }), (id) => {
      expect(sourceId.parse(parseSourceJson(String(id)))).toBe(String(id));
    }),
  );
});

it.each(['../athlete', '1?x=2', '1/streams', ''])(
  'refuses the id "%s", which would change the path of a call',
  (id) => {
    expect(sourceId.safeParse(id).success).toBe(false);
  },
);
