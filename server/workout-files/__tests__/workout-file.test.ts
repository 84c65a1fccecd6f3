import fc from 'fast-check';
import FitParser from 'fit-file-parser';
import { SaxesParser } from 'saxes';
import { describe, expect, it } from 'vitest';

import { fileFormatsFor, WORKOUT_FILE_FORMATS } from '@/contract/workout-files';
import { shownInterval } from '@/domain/plan/targets';
import type { Calibration } from '@/domain/plan/workout';
import { step } from '@/test/builders/scoring';

import type { ExportedWorkout } from '../exported-workout';
import { workoutFile } from '../workout-file';

const STEPS = [step(600, 55, 75), step(100, 115, 125), step(300, 40, 60)];
const AWKWARD = 'Côte & <"Über"> 山\r\n3 × 15';
const anyTitle = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });

function exported(title: string, changes: Partial<Calibration> = {}, steps = STEPS): ExportedWorkout {
  const calibration = { ftpW: 250, thresholdHr: 160, maxHr: 180, factor: 1, ...changes };
  const intervals = steps.map((each) => shownInterval(each, calibration));
  return { title, note: title, date: '2027-03-02', intervals, calibration };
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
  parser.on('opentag', ({ name, attributes }) => name === 'SteadyState' && steps.push(attributes));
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

  it('holds beats plus 100 for a rider with no FTP, never above 176', async () => {
    expect(await readFit(exported('Hills', { ftpW: null }))).toMatchObject({
      workout_step: [range(220, 244), { target_type: 'heart_rate', ...range(260, 276) }, range(207, 233)],
    });
  });

  it('cuts a long title between characters', async () => {
    expect(await readFit(exported('山'.repeat(100)))).toMatchObject({
      workout: [{ wkt_name: '山'.repeat(84) }],
    });
  });
});

describe('a ZWO workout', () => {
  it('applies a 5% cut once to the midpoint of a range', () => {
    const { texts, steps } = readZwo(exported('Over & Under', { factor: 0.95 }, [step(600, 90, 100)]));
    expect(texts).toContain('Over & Under');
    expect(steps).toEqual([{ Duration: '600', Power: '0.905' }]);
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

  it('offers a heart-rate workout as FIT alone, and refuses the other formats', () => {
    const workout = exported('Hills', { ftpW: null });
    expect(fileFormatsFor(workout.intervals)).toEqual(['fit']);
    expect(() => workoutFile(workout, 'mrc')).toThrow("can't carry heart-rate targets");
  });
});
