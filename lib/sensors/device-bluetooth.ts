import { delay, noop } from 'es-toolkit';
import { type EventSubscription, PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native';
import type BleManager from 'react-native-ble-manager';

import { type Bluetooth, BluetoothError, type BluetoothProblem, UNNAMED_DEVICE } from './bluetooth';

const SEARCH_MS = 15_000;
/** Android's SCAN_MODE_LOW_LATENCY. Its default listens for a tenth of the time. */
const FASTEST_SCAN = 2;
const ANDROID_12 = 31;
const STATE_POLL_MS = 250;
const PROBLEMS: Partial<Record<string, BluetoothProblem>> = {
  unauthorized: 'denied',
  unsupported: 'unsupported',
};

/** Before version 12, Android counts a scan as reading the phone's location. iOS asks by itself, on `start`. */
async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === 'granted');
}

async function startManager(): Promise<typeof BleManager> {
  if (!(await isPermitted())) throw new BluetoothError('denied');
  // The library throws on import where its native half is missing.
  const { default: manager } = await import('react-native-ble-manager');
  if (!(await manager.isStarted())) await manager.start({ showAlert: false });

  // iOS says "unknown" until its radio has woken and the rider has answered its question.
  let state: string;
  while ((state = await manager.checkState()) === 'unknown') await delay(STATE_POLL_MS);
  if (state !== 'on') throw new BluetoothError(PROBLEMS[state] ?? 'off');
  return manager;
}

let starting: Promise<typeof BleManager> | null = null;

/** Sensors that connect together share one question to the rider. */
async function readyManager(signal: AbortSignal): Promise<typeof BleManager> {
  starting ??= startManager().finally(() => (starting = null));
  const manager = await starting;
  if (signal.aborted) throw new Error('Bluetooth is no longer wanted.');
  return manager;
}

function listenUntil(signal: AbortSignal, subscription: EventSubscription): void {
  signal.addEventListener('abort', () => subscription.remove());
}

/** iOS reports a standard UUID as "2ad2", and Android as "00002ad2-0000-1000-8000-00805f9b34fb". */
function numberOf(uuid: string): number {
  return parseInt(uuid, 16);
}

const phoneBluetooth: Bluetooth = {
  hasChooser: false,

  async search(service, onFound, signal) {
    const manager = await readyManager(signal);
    const discoveries = manager.onDiscoverPeripheral(({ id, name, advertising }) =>
      onFound({ id, name: name || advertising.localName || UNNAMED_DEVICE }),
    );
    try {
      await manager.scan({ serviceUUIDs: [service.toString(16)], scanMode: FASTEST_SCAN });
      await delay(SEARCH_MS, { signal }).catch(noop);
    } finally {
      discoveries.remove();
      await manager.stopScan();
    }
  },

  async connect(id, service, signal) {
    const manager = await readyManager(signal);
    const address = (characteristic: number): [string, string, string] => [
      id,
      service.toString(16),
      characteristic.toString(16),
    ];
    signal.addEventListener('abort', () => manager.disconnect(id).catch(noop));
    await manager.connect(id);
    const dropped = new Promise<void>((resolve) =>
      listenUntil(
        signal,
        manager.onDisconnectPeripheral(({ peripheral }) => void (peripheral === id && resolve())),
      ),
    );
    await manager.retrieveServices(id);
    return {
      dropped,
      read: async (characteristic) => Uint8Array.from(await manager.read(...address(characteristic))),
      write: (characteristic, bytes) => manager.write(...address(characteristic), [...bytes]),
      subscribe(wanted, onPacket) {
        const packets = manager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
          if (peripheral === id && numberOf(characteristic) === wanted) onPacket(Uint8Array.from(value));
        });
        listenUntil(signal, packets);
        return manager.startNotification(...address(wanted));
      },
    };
  },
};

/** Null in Expo Go, which lacks the library. */
export const deviceBluetooth: Bluetooth | null = TurboModuleRegistry.get('BleManager')
  ? phoneBluetooth
  : null;
