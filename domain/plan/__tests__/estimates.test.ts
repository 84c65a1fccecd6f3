import { describe, expect, it } from 'vitest';

import { week } from '@/test/builders/plan-rider';

import { estimateFitness, estimateFtp, estimateMaxHr, estimateThresholdHr } from '../estimates';

describe('estimates for a new rider', () => {
  it('takes FTP from level and weight, within what a rider may enter', () => {
    expect(estimateFtp('intermediate', 70)).toBe(189);
    expect(estimateFtp('competitive', 250)).toBe(600);
  });

  it('takes threshold heart rate from age, by way of the maximum', () => {
    expect(estimateMaxHr(40)).toBe(180);
    expect(estimateThresholdHr(180)).toBe(160);
  });

  it('assumes less fitness than the free hours could hold, and more by the heart-rate formula', () => {
    const sixHours = week(0, 60, 0, 60, 0, 60, 180);
    expect(estimateFitness('intermediate', sixHours, 'power')).toEqual({ ctl: 30, atl: 30 });
    expect(estimateFitness('intermediate', sixHours, 'hr').ctl).toBe(42);
  });

  it('does not take a beginner with endless free time for a fit rider', () => {
    expect(estimateFitness('beginner', week(...Array(7).fill(480)), 'power').ctl).toBe(24);
  });
});
