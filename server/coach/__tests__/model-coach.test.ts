import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { type ModelBehaviour, type ModelStandIn, startModelStandIn } from '@/dev/model/model-stand-in';
import { anEvent, aPlanRider, dayOf } from '@/test/builders/plan-rider';
import { variedRiders } from '@/test/builders/varied-riders';

import { createModelClient, MOST_PROMPT_CHARS } from '../model-client';
import { writeWeeks } from '../model-coach';

let standIn: ModelStandIn;

beforeEach(async () => {
  standIn = await startModelStandIn();
});
afterEach(() => standIn.close());

function write(behaviour: ModelBehaviour, { state } = aPlanRider(), timeoutMs?: number) {
  standIn.setBehaviour(behaviour);
  return writeWeeks(createModelClient({ url: standIn.url, model: 'local', timeoutMs }), state, state.today);
}

function objectionsIn(request: number): string[] {
  return JSON.parse(standIn.requests[request].messages[1].content).objections;
}

describe('the language-model coach', () => {
  it('writes the first fortnight when it answers well', async () => {
    const { modelDraft, modelWroteThrough } = await write('well');

    expect(standIn.requests).toHaveLength(1);
    expect(modelWroteThrough).toBe(dayOf(13));
    expect(modelDraft).toEqual(
      Array(10).fill(expect.objectContaining({ note: expect.stringContaining('stand-in model') })),
    );
  });

  it('succeeds on the second try, with the reasons, when it answers badly once', async () => {
    await write('badly_once');

    expect(objectionsIn(0)).toEqual([]);
    expect(objectionsIn(1)).toContainEqual(expect.stringContaining('hard days in a row'));
    expect(standIn.requests[1].messages.map(({ content }) => content).join('').length).toBeLessThanOrEqual(
      MOST_PROMPT_CHARS,
    );
  });

  it.each([
    ['badly', 'more of you than is safe'],
    ['prose', "wasn't a usable plan"],
  ] as const)('fails after two tries when it answers with behaviour "%s"', async (behaviour, reason) => {
    await expect(write(behaviour)).rejects.toThrow(reason);
    expect(standIn.requests).toHaveLength(2);
    expect(objectionsIn(1)).not.toEqual([]);
  });

  it('fails without a second try when no answer comes in time', async () => {
    await expect(write('silent', aPlanRider(), 200)).rejects.toThrow('took too long');
    expect(standIn.requests.length).toBeLessThan(2);
  });

  it('asks for schema-constrained JSON, and tells the model nothing that identifies or measures the rider', async () => {
    const thresholds = { ftpW: 317, thresholdHr: 173, maxHr: 197 };
    await write(
      'well',
      aPlanRider({
        events: [anEvent(dayOf(83), { name: 'Three Valleys' })],
        thresholds,
        fitness: { ctl: 37.25, atl: 41.75 },
      }),
    );

    const [request] = standIn.requests;
    expect(request).toMatchObject({
      model: 'local',
      response_format: { type: 'json_schema', json_schema: { strict: true } },
    });
    expect(JSON.stringify(request)).not.toMatch(/Three Valleys|317|173|197|37\.25|41\.75/);
  });

  it('accepts a model that follows the outline, for any rider', async () => {
    await fc.assert(
      fc.asyncProperty(variedRiders, async (setup) => {
        standIn.requests.length = 0;
        await write('well', aPlanRider(setup));
        expect(standIn.requests.length).toBeLessThan(2);
      }),
      { numRuns: 25 },
    );
  });
});
