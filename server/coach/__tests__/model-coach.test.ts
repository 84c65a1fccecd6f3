import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { type ModelBehaviour, type ModelStandIn, startModelStandIn } from '@/dev/model/model-stand-in';
import { advanceBrief } from '@/domain/plan/advance-brief';
import { draftPlan } from '@/domain/plan/built-in/built-in-coach';
import type { PlanBrief } from '@/domain/plan/coach';
import { writePlan } from '@/domain/plan/write-plan';
import { buildBrief, eventOnDay, seasonDay } from '@/test/builders/plan-brief';
import { variedBriefs } from '@/test/builders/varied-briefs';

import { createModelCoach } from '../model-coach';

let standIn: ModelStandIn;

beforeEach(async () => {
  standIn = await startModelStandIn();
});
afterEach(() => standIn.close());

function write(behaviour: ModelBehaviour, brief = buildBrief(), timeoutMs?: number) {
  standIn.setBehaviour(behaviour);
  return writePlan(createModelCoach({ url: standIn.url, model: 'local', timeoutMs }), brief);
}

async function writeWell(brief: PlanBrief) {
  const outcome = await write('well', brief);
  if (!outcome.ok) throw new Error(outcome.reason);
  return outcome.draft;
}

function objectionsIn(request: number): string[] {
  return JSON.parse(standIn.requests[request].messages[1].content).objections;
}

describe('the language-model coach', () => {
  it("writes the first three weeks, and leaves the built-in coach's after them, when it answers well", async () => {
    const { workouts, modelWroteThrough, outline } = await writeWell(buildBrief());

    expect(standIn.requests).toHaveLength(1);
    expect(modelWroteThrough).toBe(seasonDay(20));
    expect(outline).toEqual(draftPlan(buildBrief()).outline);
    expect(workouts.map(({ note }) => note.includes('stand-in model'))).toEqual(
      workouts.map(({ date }) => date <= seasonDay(20)),
    );
    expect(workouts[0].note).toContain('208–233 W');
  });

  it('succeeds on the second try, with the reasons, when it answers badly once', async () => {
    expect(await write('badly_once')).toMatchObject({ ok: true });

    expect(standIn.requests).toHaveLength(2);
    expect(objectionsIn(0)).toEqual([]);
    expect(objectionsIn(1)).toContainEqual(expect.stringContaining('on Tue 2 Mar is too hard to finish'));
  });

  it.each([
    ['badly', "didn't pass our safety checks"],
    ['prose', "wasn't a usable plan"],
  ] as const)('fails after two tries when it answers with behaviour "%s"', async (behaviour, reason) => {
    expect(await write(behaviour)).toEqual({ ok: false, reason: expect.stringContaining(reason) });
    expect(standIn.requests).toHaveLength(2);
    expect(objectionsIn(1)).not.toEqual([]);
  });

  it('fails when no answer comes in time', async () => {
    expect(await write('silent', buildBrief(), 200)).toEqual({
      ok: false,
      reason: "The language model didn't answer.",
    });
  });

  it('asks for schema-constrained JSON, and tells the model nothing that identifies or measures the rider', async () => {
    const calibration = { ftpW: 317, thresholdHr: 173, maxHr: 197, factor: 1 };
    const recentDays = [{ date: seasonDay(-2), tss: 83.5, workouts: [] }];
    await writeWell(
      buildBrief({ goal: eventOnDay(83), calibration, recentDays, fitness: { ctl: 37.25, atl: 41.75 } }),
    );

    const [request] = standIn.requests;
    expect(request).toMatchObject({
      model: 'local',
      response_format: { type: 'json_schema', json_schema: { strict: true } },
    });
    expect(JSON.stringify(request)).not.toMatch(/Three Valleys|317|173|197|83\.5|37\.25|41\.75/);
  });

  it('writes through to the event when asked again in the last weeks', async () => {
    const brief = buildBrief({ goal: eventOnDay(83) });
    const { workouts, modelWroteThrough } = await writeWell(
      advanceBrief(brief, draftPlan(brief).workouts, seasonDay(69)),
    );

    expect(modelWroteThrough).toBe(brief.end);
    expect(workouts.at(-1)).toMatchObject({
      family: 'openers',
      note: expect.stringContaining('stand-in model'),
    });
  });

  it('accepts a model that follows the outline, for any rider', async () => {
    await fc.assert(
      fc.asyncProperty(variedBriefs, async (brief) => {
        expect(await write('well', brief)).toEqual({ ok: true, draft: expect.anything() });
      }),
      { numRuns: 25 },
    );
  });
});
