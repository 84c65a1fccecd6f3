import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay, noop } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { latestReadings, type Sample } from '@/domain/sensors/latest-readings';
import { PROFILES, SENSOR_KINDS, type SensorKind } from '@/domain/sensors/profiles';

import type { Bluetooth, Connection } from './bluetooth';
import { createSensor, type Sensor } from './sensor';
import { controlTrainer, type Resistance, type TrainerControl } from './trainer-control';

const ERG_KEY = 'sensor:erg';
const LETTING_GO_MS = 500;

export interface ErgState {
  /** Off, the trainer is left to the rider or to their bike computer. */
  isOn: boolean;
  isRefused: boolean;
}

/** Everything on the bike, as one source of samples and one place to set the resistance. */
export interface Sensors {
  /** Empty on a device without Bluetooth. */
  all: Sensor[];
  erg: StoreApi<ErgState>;
  open(): Promise<void>;
  /** A radio runs one search at a time, so this ends any other. */
  pair(sensor: Sensor): void;
  sampleAt(ms: number): Sample;
  /** From the best source of each measure, or from one kind of sensor alone. */
  sampleNow(only?: SensorKind): Sample;
  hasTrainer(): boolean;
  /** Calls back before each packet is taken in. Returns the function that stops. */
  onPacket(listener: () => void): () => void;
  hold(watts: number | null): void;
  switchErg(isOn: boolean): void;
  close(): Promise<void>;
}

export function createSensors(bluetooth: Bluetooth | null, now: () => number): Sensors {
  const readings = latestReadings();
  const listeners = new Set<() => void>();
  const erg = createStore<ErgState>(() => ({ isOn: true, isRefused: false }));
  let control: TrainerControl | undefined;
  let wanted: Resistance;

  function hold(resistance: Resistance): Promise<void> | undefined {
    wanted = resistance;
    return erg.getState().isOn ? control?.(resistance) : undefined;
  }

  async function setUp(kind: SensorKind, connection: Connection, signal: AbortSignal): Promise<void> {
    const read = PROFILES[kind].newReader();
    await connection.subscribe(PROFILES[kind].readings, (packet) => {
      listeners.forEach((listener) => listener());
      readings.add(kind, read(packet, now()), now());
    });
    if (kind !== 'trainer') return;

    const ownControl = await controlTrainer(connection, (isObeyed) => {
      if (!signal.aborted) erg.setState({ isRefused: !isObeyed });
    });
    if (signal.aborted) return;
    control = ownControl;
    signal.addEventListener('abort', () => (control = undefined));
    erg.setState({ isRefused: false });
    void hold(wanted);
  }

  const all = bluetooth
    ? SENSOR_KINDS.map((kind) => createSensor(kind, bluetooth, (...link) => setUp(kind, ...link)))
    : [];

  return {
    all,
    erg,
    hold,
    sampleAt: readings.sampleAt,
    sampleNow: (only) => readings.sampleAt(now(), only),
    hasTrainer: () => control !== undefined,

    async open() {
      erg.setState({ isOn: (await AsyncStorage.getItem(ERG_KEY)) !== 'false' });
      await Promise.all(all.map((sensor) => sensor.open()));
    },

    pair(sensor) {
      for (const other of all) if (other.state.getState().status === 'searching') other.close();
      void sensor.search();
    },

    onPacket(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    switchErg(isOn) {
      erg.setState({ isOn });
      AsyncStorage.setItem(ERG_KEY, String(isOn)).catch(noop);
      void control?.(isOn ? wanted : null);
    },

    async close() {
      // Some trainers go on holding their last target after the app has left.
      if (wanted !== undefined) await Promise.race([hold(null), delay(LETTING_GO_MS)]);
      all.forEach((sensor) => sensor.close());
    },
  };
}
