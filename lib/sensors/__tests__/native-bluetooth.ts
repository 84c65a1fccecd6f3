import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

type Callback = (error?: string | null, value?: unknown) => void;

const uuidAsReported = (short: string) =>
  Platform.OS === 'ios' ? short : `0000${short}-0000-1000-8000-00805f9b34fb`;

/** The native half of react-native-ble-manager, as its docs and its Swift and Java describe it, near one trainer. */
export class NativeBluetooth {
  state = 'on';
  isInReach = true;
  isConnected = false;
  isScanning = false;
  starts = 0;
  /** What the trainer answers to each op code, where not success. Null is no answer. */
  results: Record<number, number | null> = {};
  writes: string[] = [];
  readonly events = new EventEmitter();
  private hasServices = false;
  private notifying = new Set<string>();
  private waiting: Callback | null = null;

  reset() {
    Object.assign(this, new NativeBluetooth(), { module: this.module });
  }

  notify(characteristic: string, value: number[], peripheral = 'trainer') {
    if (this.notifying.has(characteristic))
      this.events.emit('value', { peripheral, characteristic: uuidAsReported(characteristic), value });
  }

  leave() {
    this.isInReach = false;
    this.drop();
  }

  comeBack() {
    this.isInReach = true;
    if (this.waiting) this.module.connect('trainer', {}, this.waiting);
  }

  private drop() {
    Object.assign(this, { isConnected: false, hasServices: false, waiting: null, notifying: new Set() });
    this.events.emit('disconnect', { peripheral: 'trainer' });
  }

  private on(event: string) {
    return (listener: () => void) => {
      this.events.on(event, listener);
      return { remove: () => this.events.off(event, listener) };
    };
  }

  /** A call about a characteristic, whose third argument is its UUID and whose last is the callback. */
  private gatt(act: (characteristic: string, data: number[]) => unknown) {
    return (...args: unknown[]) => {
      const done = args.at(-1) as Callback;
      if (this.hasServices) done(null, act(args[2] as string, args[3] as number[]));
      else done('Characteristic not found');
    };
  }

  readonly module = {
    onDiscoverPeripheral: this.on('discover'),
    onDisconnectPeripheral: this.on('disconnect'),
    onDidUpdateValueForCharacteristic: this.on('value'),
    isStarted: (done: Callback) => done(null, this.starts > 0),
    start: (_: object, done: Callback) => done(null, this.starts++),
    checkState: (done: (state: string) => void) => this.starts > 0 && done(this.state),
    stopScan: (done: Callback) => done(null, (this.isScanning = false)),
    scan: ({ serviceUUIDs }: { serviceUUIDs: string[] }, done: Callback) => {
      done(null, (this.isScanning = true));
      const advertise = () =>
        this.events.emit('discover', { id: 'trainer', name: null, advertising: { localName: 'SUITO' } });
      if (this.isInReach && serviceUUIDs.includes('1826'))
        [100, 200].forEach((ms) => setTimeout(advertise, ms));
    },
    connect: (_id: string, _options: object, done: Callback) => {
      this.isConnected = this.isInReach;
      if (this.isConnected) done();
      // iOS never gives up on a device, and Android does after 30 s.
      else if (Platform.OS === 'ios') this.waiting = done;
      else setTimeout(() => done('Connection error'), 30_000);
    },
    disconnect: (_id: string, _force: boolean, done: Callback) => done(null, this.drop()),
    retrieveServices: (_id: string, _only: string[], done: Callback) =>
      done(null, (this.hasServices = this.isConnected)),
    startNotification: this.gatt((characteristic) => this.notifying.add(characteristic)),
    read: this.gatt(() => [0, 0, 0x20, 0x03, 1, 0]),
    write: this.gatt((characteristic, data) => {
      const { [data[0]]: result = 1 } = this.results;
      this.writes.push(data.map((byte) => byte.toString(16).padStart(2, '0')).join(''));
      if (result !== null) setTimeout(() => this.notify(characteristic, [0x80, data[0], result]), 50);
    }),
  };
}
