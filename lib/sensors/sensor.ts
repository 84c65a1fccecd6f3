import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay, noop, uniqBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import { PROFILES, type SensorKind } from '@/domain/sensors/profiles';

import {
  type Bluetooth,
  BluetoothError,
  type BluetoothProblem,
  type Connection,
  type FoundDevice,
} from './bluetooth';

const RECONNECT_MS = 2000;

export interface SensorState {
  status: 'unpaired' | 'searching' | 'connecting' | 'connected';
  device: FoundDevice | null;
  /** For the rider to choose from. */
  found: FoundDevice[];
  problem: BluetoothProblem | null;
}

/** The rider's device of one kind. It is remembered, and connects whenever it is in reach. */
export interface Sensor {
  kind: SensorKind;
  state: StoreApi<SensorState>;
  /** Connects the remembered device, if there is one. */
  open(): Promise<void>;
  search(): Promise<void>;
  choose(device: FoundDevice): void;
  forget(): void;
  close(): void;
}

const UNPAIRED: SensorState = { status: 'unpaired', device: null, found: [], problem: null };

function problemOf(error: unknown): BluetoothProblem | null {
  return error instanceof BluetoothError ? error.problem : null;
}

/** `setUp` runs for each new connection, whose end aborts its signal. */
export function createSensor(
  kind: SensorKind,
  bluetooth: Bluetooth,
  setUp: (connection: Connection, signal: AbortSignal) => Promise<void>,
): Sensor {
  const { service } = PROFILES[kind];
  const storageKey = `sensor:${kind}`;
  const state = createStore(() => UNPAIRED);
  let activity = new AbortController();

  /** Ends the search or connection that was under way. */
  function begin(next: Partial<SensorState>): AbortSignal {
    activity.abort();
    activity = new AbortController();
    state.setState({ ...UNPAIRED, ...next });
    return activity.signal;
  }

  async function connect(
    device: FoundDevice,
    problem: BluetoothProblem | null = null,
    afterMs = 0,
  ): Promise<void> {
    const signal = begin({ status: 'connecting', device, problem });
    try {
      await delay(afterMs, { signal });
      const connection = await bluetooth.connect(device.id, service, signal);
      await Promise.race([setUp(connection, signal), connection.dropped]);
      if (signal.aborted) return;
      state.setState({ status: 'connected', problem: null });
      await connection.dropped;
      if (!signal.aborted) void connect(device);
    } catch (error) {
      if (signal.aborted) return;
      const cause = problemOf(error);
      if (cause === null || cause === 'off') void connect(device, cause, RECONNECT_MS);
      else begin({ problem: cause });
    }
  }

  function choose(device: FoundDevice): void {
    AsyncStorage.setItem(storageKey, JSON.stringify(device)).catch(noop);
    void connect(device);
  }

  return {
    kind,
    state,
    choose,
    close: () => void begin({}),

    async open() {
      const signal = begin({});
      const remembered = await AsyncStorage.getItem(storageKey);
      if (remembered && !signal.aborted) void connect(JSON.parse(remembered));
    },

    async search() {
      const signal = begin({ status: 'searching' });
      function onFound(device: FoundDevice): void {
        if (signal.aborted) return;
        if (bluetooth.hasChooser) choose(device);
        else state.setState(({ found }) => ({ found: uniqBy([...found, device], ({ id }) => id) }));
      }
      const problem = await bluetooth.search(service, onFound, signal).then(() => null, problemOf);
      if (signal.aborted) return;
      const { found } = state.getState();
      begin({ found, problem: problem ?? (found.length === 0 ? 'not_found' : null) });
    },

    forget() {
      begin({});
      void AsyncStorage.removeItem(storageKey);
    },
  };
}
