import { describe, expect, it, vi } from 'vitest';

import { buildBrief, effortSteps, workoutOnDay } from '@/test/builders/plan-brief';

import { builtInCoach, draftPlan } from '../built-in/built-in-coach';
import type { Coach } from '../coach';
import { writePlan } from '../write-plan';

const brief = buildBrief();
const sound = draftPlan(brief);
const onDayOff = { ...sound, workouts: [workoutOnDay(0, effortSteps(2, 10, 96))] };
const OBJECTION = "Mon 1 Mar isn't one of your training days.";

describe('writePlan', () => {
  it("accepts the built-in coach's first draft", async () => {
    expect(await writePlan(builtInCoach, brief)).toEqual({ ok: true, draft: sound });
  });

  it('gives a coach the reasons and a second try after an unsafe draft', async () => {
    const draft = vi.fn<Coach['draft']>().mockResolvedValueOnce(onDayOff).mockResolvedValueOnce(sound);

    expect(await writePlan({ kind: 'model', draft }, brief)).toEqual({ ok: true, draft: sound });
    expect(draft.mock.calls.map(([, objections]) => objections)).toEqual([[], [OBJECTION]]);
  });

  it('fails with a reason for the rider after a second unsafe draft', async () => {
    const draft = vi.fn<Coach['draft']>().mockResolvedValue(onDayOff);

    expect(await writePlan({ kind: 'model', draft }, brief)).toEqual({
      ok: false,
      reason: expect.stringContaining(OBJECTION),
    });
    expect(draft).toHaveBeenCalledTimes(2);
  });

  it('does not pass a bug off as a refused plan', async () => {
    const draft = vi.fn<Coach['draft']>().mockRejectedValue(new TypeError('bug'));
    await expect(writePlan({ kind: 'model', draft }, brief)).rejects.toThrow(TypeError);
  });
});
