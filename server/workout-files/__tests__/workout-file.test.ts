import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { SaxesParser } from 'saxes';
import { describe, expect, it } from 'vitest';

import { formatRefusal, WORKOUT_FILE_FORMATS } from '@/contract/workout-files';
import { shownInterval } from '@/domain/plan/targets';
import { type Calibration, type Part, stepsOf, WORKOUT_FAMILIES } from '@/domain/plan/workout';
import { build } from '@/domain/workouts/build';
import { INTERVAL_FAMILIES, isIntervalFamily, variantsOf } from '@/domain/workouts/interval-families';
import { intervalRecipe, SPRINT, stepAt } from '@/test/builders/player';

import type { ExportedWorkout } from '../exported-workout';
import { workoutFile } from '../workout-file';

const WARM_UP = stepAt('warm_up', 600, 65, { lowPct: 55, highPct: 75 });
const STEPS = [
  WARM_UP,
  stepAt('effort', 100, 120),
  stepAt('cool_down', 300, 50, { lowPct: 40, highPct: 60 }),
];
const AWKWARD = 'Côte & <"Über"> 山\r\n3 × 15';
const anyTitle = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

function exported(
  title: string,
  changes: Partial<Calibration> = {},
  structure: Part[] = STEPS,
): ExportedWorkout {
  const steps = stepsOf(structure);
  const calibration = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1, ...changes };
  const intervals = steps.map((each) => shownInterval(each, calibration));
  return {
    title,
    note: title,
    date: '2027-03-02',
    family: 'vo2_long',
    structure,
    steps,
    intervals,
    calibration,
  };
}

async function readFit(workout: ExportedWorkout) {
  const { body } = workoutFile(workout, 'fit');
  return (await new FitParser({ force: false, strict: true }).parseAsync(Buffer.from(body))).messages;
}

function readZwo(workout: ExportedWorkout) {
  const parser = new SaxesParser();
  const texts: string[] = [];
  const steps: Record<string, string>[] = [];
  parser.on('text', (text) => texts.push(text));
  parser.on('opentag', ({ name, attributes }) => attributes.Duration && steps.push({ name, ...attributes }));
  parser.write(workoutFile(workout, 'zwo').body.toString()).close();
  return { texts, steps };
}

const linesOf = (workout: ExportedWorkout, format: 'erg' | 'mrc') =>
  workoutFile(workout, format).body.toString().split('\r\n');

describe('a FIT workout', () => {
  const range = (low: number, high: number) => ({
    custom_target_value_low: low,
    custom_target_value_high: high,
  });

  it('decodes to the same steps, in watts plus 1000', async () => {
    const timedPower = { duration_type: 'time', target_type: 'power', target_value: 0 };
    expect(await readFit(exported(AWKWARD))).toMatchObject({
      file_id: [{ type: 'workout' }],
      workout: [{ sport: 'cycling', num_valid_steps: 3, wkt_name: 'Côte & <"Über"> 山 3 × 15' }],
      workout_step: [
        { ...timedPower, duration_value: 600_000, ...range(1138, 1188), intensity: 'warmup' },
        { ...timedPower, duration_value: 100_000, ...range(1288, 1313), intensity: 'active' },
        { ...timedPower, duration_value: 300_000, ...range(1100, 1150), intensity: 'cooldown' },
      ],
    });
  });

  it("holds beats plus 100 for a rider with no FTP, and no target where beats can't guide", async () => {
    expect(await readFit(exported('Hills', { ftpW: null }))).toMatchObject({
      workout_step: [
        { target_type: 'heart_rate', ...range(220, 244) },
        { target_type: 'open', notes: '9 out of 10 by feel.' },
        range(207, 233),
      ],
    });
  });

  it('fits 79 steps into 16 with repeats, each named and with its role', async () => {
    const set = {
      times: 13,
      parts: [stepAt('effort', 30, 115)],
      rest: stepAt('recovery', 30, 50),
    };
    const workout = exported('30/30s', {}, [
      WARM_UP,
      { times: 3, parts: [set], rest: stepAt('recovery', 300, 50) },
      STEPS[2],
    ]);
    const on = { wkt_step_name: 'VO2 max', intensity: 'active', duration_value: 30_000 };
    const off = { wkt_step_name: 'Recover', intensity: 'recovery' };
    const setFrom = (index: number) => [
      on,
      off,
      { duration_type: 'repeat_until_steps_cmplt', duration_value: index, target_value: 12 },
      on,
    ];
    expect(workout.steps).toHaveLength(79);
    expect(await readFit(workout)).toMatchObject({
      workout: [{ num_valid_steps: 16 }],
      workout_step: [
        { wkt_step_name: 'Warm-up' },
        ...setFrom(1),
        off,
        ...setFrom(6),
        off,
        ...setFrom(11),
        { wkt_step_name: 'Cool-down' },
      ],
    });
  });

  it.each([
    ['a test', { family: 'test' }, ['power', 'open', 'power']],
    ['a group ride', { family: 'group_ride' }, ['open', 'open', 'open']],
    ['a sprint', exported('Sprints', {}, [WARM_UP, SPRINT]), ['power', 'open']],
  ] as const)('leaves %s open', async (_, changes, types) => {
    expect(await readFit({ ...exported('Hills'), ...changes })).toMatchObject({
      workout_step: types.map((type) => ({ target_type: type })),
    });
  });

  it('is a new file to a device after an FTP change, and only then', async () => {
    const [first, again, changed] = await Promise.all(
      [250, 250, 260].map(async (ftpW) => (await readFit(exported('Hills', { ftpW })))?.file_id),
    );
    expect(again).toEqual(first);
    expect(changed).not.toEqual(first);
  });

  it('cuts a long title between characters', async () => {
    expect(await readFit(exported('山'.repeat(100)))).toMatchObject({
      workout: [{ wkt_name: '山'.repeat(84) }],
    });
  });
});

describe('a ZWO workout', () => {
  it('applies a 5% cut once to the midpoint of a range', () => {
    const { texts, steps } = readZwo(exported('Over & Under', { factor: 0.95 }, [stepAt('effort', 600, 95)]));
    expect(texts).toContain('Over & Under');
    expect(steps).toEqual([{ name: 'SteadyState', Duration: '600', Power: '0.905' }]);
  });

  it('lets the trainer go for a test and for a sprint', () => {
    expect(readZwo({ ...exported('Test'), family: 'test' }).steps[1]).toEqual({
      name: 'FreeRide',
      Duration: '100',
      FlatRoad: '1',
    });
    expect(readZwo(exported('Sprints', {}, [SPRINT])).steps).toMatchObject([
      { name: 'MaxEffort', Duration: '12' },
      { name: 'FreeRide', Duration: '18' },
    ]);
  });

  it('asks for a sprint all out, also within a test', () => {
    const { body } = workoutFile({ ...exported('Test', {}, [SPRINT]), family: 'test' }, 'zwo');
    expect(body.toString()).toContain('message="All out for 12 s."');
  });

  it('keeps markup in a title as text', () => {
    expect(readZwo(exported(`${AWKWARD} &amp;`)).texts).toContain('Côte & <"Über"> 山 3 × 15 &amp;');
  });

  it('is well-formed whatever the title', () => {
    fc.assert(
      fc.property(anyTitle, (title) => {
        expect(readZwo(exported(title)).steps).toHaveLength(3);
      }),
      { examples: [['\0\uffff\ud800]]>']] },
    );
  });
});

describe.each([
  ['erg', 'MINUTES WATTS', [163, 300, 125]],
  ['mrc', 'MINUTES PERCENT', [65, 120, 50]],
] as const)('an %s workout', (format, columns, [warmUp, effort, coolDown]) => {
  it('gives each step a start and an end', () => {
    expect(linesOf(exported('Hills'), format).slice(-11, -1)).toEqual([
      columns,
      '[END COURSE HEADER]',
      '[COURSE DATA]',
      `0.000\t${warmUp}`,
      `10.000\t${warmUp}`,
      `10.000\t${effort}`,
      `11.667\t${effort}`,
      `11.667\t${coolDown}`,
      `16.667\t${coolDown}`,
      '[END COURSE DATA]',
    ]);
  });

  it('lets no title add a line, a setting or a section', () => {
    const lines = linesOf(exported('Côte\nFTP=1\r[COURSE DATA]'), format);
    expect(lines).toContain('DESCRIPTION = Côte FTP1 COURSE DATA');
    expect(lines).toHaveLength(linesOf(exported('Hills'), format).length);
  });
});

describe('workoutFile', () => {
  it.each(WORKOUT_FAMILIES.filter(isIntervalFamily))(
    'fits the longest %s workouts into a FIT file',
    (family) => {
      const { repeats, effortSecs } = INTERVAL_FAMILIES[family];
      for (const effortSec of effortSecs) {
        for (let variant = 0; variant < variantsOf(family); variant++) {
          const { title, structure } = build({
            ...intervalRecipe(family, repeats[1], effortSec, 360),
            variant,
          });
          expect(formatRefusal(exported(title, {}, structure), 'fit')).toBeNull();
        }
      }
    },
  );

  it.each(WORKOUT_FILE_FORMATS)('names a %s file after the date and title', (format) => {
    expect(workoutFile(exported(AWKWARD), format).name).toBe(`2027-03-02-cote-uber-3x15.${format}`);
  });

  it('keeps the name short and plain whatever the title', () => {
    fc.assert(
      fc.property(anyTitle, (title) => {
        expect(workoutFile(exported(title), 'fit').name).toMatch(/^2027-03-02[a-z0-9-]{0,50}\.fit$/);
      }),
      { examples: [['../../"; x=\r\n']] },
    );
  });

  it.each([
    ['by heart rate', exported('Hills', { ftpW: null }), ['fit'], 'heart-rate targets'],
    ['with a sprint', exported('Sprints', {}, [WARM_UP, SPRINT]), ['fit', 'zwo'], 'pace yourself'],
    [
      'of 51 unlike steps',
      exported('Medley', {}, Array(17).fill(STEPS).flat()),
      ['zwo', 'erg', 'mrc'],
      'only 50 steps',
    ],
  ])('gives a workout %s only in formats that can hold it', (_, workout, offered, reason) => {
    expect(WORKOUT_FILE_FORMATS.filter((format) => !formatRefusal(workout, format))).toEqual(offered);
    const [refused] = WORKOUT_FILE_FORMATS.filter((format) => !offered.includes(format));
    expect(() => workoutFile(workout, refused)).toThrow(reason);
  });
});
