import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import type { Celebration } from '@/contract/records';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { Backend } from '@/test/app/backend';
import { fillIn, pickDate, press, see } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aProfile, TODAY } from '@/test/builders/account';
import {
  aCurve,
  aFitnessReport,
  anAbility,
  aRecord,
  aRecordCelebration,
  aThresholdEntry,
} from '@/test/builders/progress';
import { RIDE_ID } from '@/test/builders/ride';
import { idOf } from '@/test/builders/training';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

async function stepChart(actionName: 'increment' | 'decrement') {
  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('Fitness', () => {
  it("shows today's values, the forecast and the source's credit, and changes range", async () => {
    const { backend } = await renderApp('/progress');
    await see(
      '47 CTL',
      'Ride the plan and you reach event day with fitness 56 and form +6.',
      /Garmin device data/,
    );
    expect(screen.queryByText('Still calibrating.')).toBeNull();
    await press('1 year', 'radio');
    expect(backend.calls('getFitness')).toContainEqual({ query: { range: '1y' } });
  });

  it('reads any day without a drag', async () => {
    await renderApp('/progress');
    await stepChart('decrement');
    await press('Previous day');
    await see('45 CTL', '60 TSS recorded');
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Tuesday 11 May: fitness 45, fatigue 55, form −6',
    });
    await press('Back to today');
    await see('47 CTL');
  });

  it('labels a short history, and offers a detected FTP', async () => {
    const current = { ...aFitnessReport().current, isCalibrating: true };
    const offer = { kind: 'ftp', value: 262, current: 250, cause: 'best_20_minutes', date: TODAY } as const;
    const backend = new Backend({
      getFitness: aFitnessReport({ current }),
      getAbility: anAbility({ offer }),
    });
    await renderApp('/progress', { backend });
    await see('Still calibrating.');
    await press('Use 262 W');
    expect(backend.calls('answerAbilityOffer')).toEqual([
      { body: { kind: 'ftp', value: 262, accept: true } },
    ]);
  });

  it('refuses an FTP out of range, and adds a dated one', async () => {
    const { backend } = await renderApp('/progress');
    await press('Edit FTP');
    await fillIn('FTP', '9');
    await press('Save');
    await see(/FTP must be from/);

    await fillIn('FTP', ' 265 W');
    await pickDate('Applies from', '2027-05-01');
    await press('Save');
    expect(backend.calls('addThreshold')).toEqual([
      { body: { kind: 'ftp', value: 265, effectiveDate: '2027-05-01' } },
    ]);
  });

  it('corrects an entry, and shows why the last one stays', async () => {
    const { id, kind, effectiveDate } = aThresholdEntry();
    const { backend } = await renderApp('/progress');
    await press(/Entered/);
    await fillIn('FTP', '245');
    await press('Save');
    expect(backend.calls('correctThreshold')).toEqual([
      { params: { id }, body: { kind, value: 245, effectiveDate } },
    ]);

    backend.fail('deleteThreshold', 'invalid_input', 'Keep at least one.');
    await press(/Entered/);
    await press('Delete this entry');
    await press('Delete');
    await see('Keep at least one.');
  });
});

describe('Ability', () => {
  it('shows the estimate, levels, watts per beat and zones, and leads to the review', async () => {
    const { backend } = await renderApp('/progress?tab=ability');
    await see(/Your rides suggest 254 W, too near/, /5% more power than on 29 April/, '310 W');
    expect(screen.getByLabelText('Sweet spot level 4.6, up 0.8 in 4 weeks')).toBeOnTheScreen();
    await press('Your zones');
    await see(/^226–262 W/);
    await press('Close');

    await press('Last week in review');
    await see(/^A strong week/, 'Best 20 min, W', '7h · 420 TSS', /^4 workouts, 7h. Sweet spot/);
    expect(backend.calls('markReviewRead')).toEqual([{ body: { monday: '2027-05-03' } }]);
  });

  it("gives a weak test's figure a button, and says why an answer wasn't taken", async () => {
    const offer = { kind: 'ftp', value: 231, current: 250, cause: 'test', date: TODAY } as const;
    const backend = new Backend({ getAbility: anAbility({ offer }) });
    backend.fail('answerAbilityOffer', 'no_longer_applies', 'Your rides no longer suggest that.');
    await renderApp('/progress?tab=ability', { backend });
    await see(/Your test on 13 May puts your FTP 19 W lower/);
    await press('Use 231 W');
    await see('Your rides no longer suggest that.');
  });
});

describe('Power curve', () => {
  it('compares a period with all time, and opens the ride of the chosen point', async () => {
    const backend = new Backend({
      getPowerCurve: ({ query }) => (query.period === 'all' ? aCurve({ 5: 948 }) : aCurve()),
    });
    const { getPathname } = await renderApp('/progress?tab=power', { backend });
    await see('324 W · 4.5 W/kg', '948 W');
    await stepChart('increment');
    await press(/Best 20 min/);
    expect(getPathname()).toBe(`/rides/${RIDE_ID}`);
  });

  it('leads a rider without a power meter to their fitness', async () => {
    const account = anAccount({ profile: aProfile({ ftpW: null }) });
    await renderApp('/progress?tab=power', {
      backend: new Backend({ ...accountReplies(account), getPowerCurve: aCurve({}) }),
    });
    await see('You train without power');
    expect(screen.queryByText('90 days')).toBeNull();
    await press('See your fitness');
    await see('47 CTL');
  });
});

describe('Records', () => {
  function celebrate(celebrations: Celebration[], { isMotionReduced = false } = {}) {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    return renderApp('/progress?tab=records', {
      backend: new Backend({ getRecords: { records: [aRecord()], celebrations } }),
    });
  }

  it('celebrates a record with its gain, confetti and a haptic, only once', async () => {
    const celebration = aRecordCelebration();
    const { backend } = await celebrate([celebration]);
    await see('New 20 min record', '20 W above your old best');
    expect(screen.getByTestId('confetti').children).toHaveLength(26);
    await passTime(2000);
    expect(backend.calls('markCelebration')).toEqual([
      { params: { id: celebration.id }, body: { state: 'seen' } },
    ]);

    await restartApp('/progress?tab=records', { backend });
    await see('New 20 min record');
    expect(screen.queryByTestId('confetti')).toBeNull();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('drops the confetti under reduced motion', async () => {
    await celebrate([aRecordCelebration()], { isMotionReduced: true });
    await see('New 20 min record');
    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  it('brings on the next celebration when one is dismissed', async () => {
    const { backend } = await celebrate([
      { id: idOf(402), kind: 'week_completed', isSeen: true, monday: '2027-05-03', workouts: 5 },
      { id: idOf(403), kind: 'fitness_high', isSeen: true, ctl: 52 },
    ]);
    await see('Week completed', 'Every workout of 3–9 May');
    await press('Dismiss celebration');
    await see('New fitness high');
    expect(backend.calls('markCelebration')).toEqual([
      { params: { id: idOf(402) }, body: { state: 'dismissed' } },
    ]);
    expect(notificationAsync).not.toHaveBeenCalled();
  });
});
