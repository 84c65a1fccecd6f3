import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { type ModelStandIn, startModelStandIn } from '@/dev/model/model-stand-in';

import { createModelClient, MOST_PROMPT_CHARS } from '../model-client';

let standIn: ModelStandIn;
const log = { warn: vi.fn() };
beforeEach(async () => void (standIn = await startModelStandIn()));
afterEach(() => standIn.close());

function ask(behaviour, chars = MOST_PROMPT_CHARS) {
  standIn.setBehaviour(behaviour);
  const timeoutMs = behaviour === 'silent' ? 100 : undefined;
  const messages = [{ role: 'user', content: '{}'.padEnd(chars) }];
  return createModelClient({ url: standIn.url, model: 'local', timeoutMs, log })(messages).catch(
    (error) => error,
  );
}

test.each([
  ['silent', MOST_PROMPT_CHARS, 'took too long', 'aborted'],
  ['not_installed', MOST_PROMPT_CHARS, "isn't installed", "model 'local' not found"],
  ['prose', 2 * MOST_PROMPT_CHARS, 'refused the request', 'The context holds 4096 tokens'],
])(
  'a model that is %s with %i characters "%s", and the log says more',
  async (behaviour, chars, words, said) => {
    expect(await ask(behaviour, chars)).toMatchObject({
      message: expect.stringContaining(words),
      objections: [],
    });
    expect(log.warn.mock.lastCall[0].said).toContain(said);
  },
);

test('a model that is not running is told from one that is slow', async () => {
  await standIn.close();
  expect((await ask('well')).message).toContain("couldn't be reached");
});

test('an answer that is cut off is not taken for bad JSON, and is worth a second try', async () => {
  expect(await ask('rambling')).toMatchObject({
    message: expect.stringContaining('ran out of room'),
    objections: [expect.stringContaining('cut off')],
  });
});

test('the longest prompt leaves a thinking model room to answer in a 4k context', async () => {
  expect((await ask('prose')).objections).toEqual(['The answer must be JSON and nothing else.']);
});
