import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import type * as DeviceBluetooth from '../device-bluetooth';
import { createSensors } from '../sensors';
import { NativeBluetooth } from './native-bluetooth';

const radio = new NativeBluetooth();
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const loadAdapter = () => jest.requireActual<typeof DeviceBluetooth>('../device-bluetooth').deviceBluetooth;

function answerPermissions(answer: string) {
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (asked) => Object.fromEntries(asked.map((name) => [name, answer])) as never);
}

async function searched() {
  const sensors = createSensors(loadAdapter(), Date.now);
  const [trainer] = sensors.all;
  sensors.pair(trainer);
  await pass(1000);
  return { sensors, trainer, state: trainer.state.getState };
}

async function paired() {
  const setUp = await searched();
  setUp.trainer.choose(setUp.state().found[0]);
  await pass(1000);
  return setUp;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  radio.reset();
  NativeModules.BleManager = radio.module;
  answerPermissions('granted');
});

it('has no Bluetooth where the library has no native half, as in Expo Go', () => {
  jest.isolateModules(() => {
    NativeModules.BleManager = undefined;
    expect(loadAdapter()).toBeNull();
  });
});

it('finds a trainer once, stops searching when it is chosen, and reads only its packets', async () => {
  const { sensors, trainer, state } = await searched();
  expect(state().found).toEqual([{ id: 'trainer', name: 'SUITO' }]);
  trainer.choose(state().found[0]);
  await pass(1000);
  radio.notify('2ad2', [0x45, 0, 180, 0, 200, 0]);
  radio.notify('2ad2', [0x45, 0, 100, 0, 99, 0], "someone else's");

  expect(sensors.sampleNow()).toEqual({ power: 200, cadence: 90, hr: null });
  expect(radio).toMatchObject({ isScanning: false, starts: 1 });
});

it("sends one command at a time, and only the latest target, within the trainer's range", async () => {
  const { sensors } = await paired();
  [150, 160, 900].forEach(sensors.hold);
  await pass(10);
  expect(radio.writes).toEqual(['00', '07', '059600']);
  await pass(1000);
  sensors.hold(900);
  await pass(1000);
  expect(radio.writes).toEqual(['00', '07', '059600', '052003']);
});

it('lets go by a reset of a trainer that simulates no road', async () => {
  radio.results = { 0x07: 4, 0x11: 2 };
  const { sensors } = await paired();
  for (const watts of [null, null, 150]) {
    sensors.hold(watts);
    await pass(1000);
  }
  expect(radio.writes.slice(2)).toEqual(['11000000002833', '01', '00', '07', '059600']);
});

it.each([5, null])('says when control is answered with %s, and asks again', async (result) => {
  radio.results = { 0x00: result };
  const { sensors } = await paired();
  await pass(10_000);
  expect([sensors.erg.getState().isRefused, radio.writes]).toEqual([true, ['00']]);

  radio.results = {};
  sensors.hold(150);
  await pass(1000);
  expect([sensors.erg.getState().isRefused, radio.writes.at(-1)]).toEqual([false, '059600']);
});

it('reconnects after a dropout, takes control again and restores the target', async () => {
  const { sensors, state } = await paired();
  radio.leave();
  await pass(40_000);
  sensors.hold(150);
  expect(state().status).toBe('connecting');

  radio.comeBack();
  await pass(40_000);
  expect(state().status).toBe('connected');
  expect(radio.writes).toEqual(['00', '07', '00', '07', '059600']);
});

it('lets go and disconnects on closing, and next time connects by itself, leaving the trainer alone if ERG is off', async () => {
  const { sensors } = await paired();
  sensors.hold(150);
  await Promise.all([sensors.close(), pass(1000)]);
  expect([radio.writes.at(-1), radio.isConnected, radio.events.eventNames()]).toEqual([
    '11000000002833',
    false,
    [],
  ]);

  sensors.switchErg(false);
  radio.writes = [];
  const next = createSensors(loadAdapter(), Date.now);
  await next.open();
  await pass(1000);
  next.hold(150);
  await pass(1000);
  expect([radio.isConnected, radio.writes]).toEqual([true, []]);
});

it.each([
  ['off', { state: 'off' }],
  ['denied', { state: 'unauthorized' }],
  ['unsupported', { state: 'unsupported' }],
  ['not_found', { isInReach: false }],
])('reports the problem "%s"', async (problem, world) => {
  Object.assign(radio, world);
  const { state } = await searched();
  await pass(15_000);
  expect(state()).toMatchObject({ status: 'unpaired', problem });
});

if (Platform.OS === 'ios') {
  it("waits for the rider to answer iOS's question", async () => {
    radio.state = 'unknown';
    const { state } = await searched();
    radio.state = 'on';
    await pass(1000);
    expect(state().found).toHaveLength(1);
  });
} else {
  it.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('asks Android at API level %i for %s, and reports a refusal', async (level, permissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    const request = answerPermissions('never_ask_again');
    expect((await searched()).state().problem).toBe('denied');
    expect(request).toHaveBeenCalledWith(permissions.map((name) => `android.permission.${name}`));
  });
}
