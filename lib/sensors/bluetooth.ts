export interface FoundDevice {
  id: string;
  name: string;
}

/** One service of one device. Services and characteristics go by their 16-bit numbers. */
export interface Connection {
  read(characteristic: number): Promise<Uint8Array>;
  write(characteristic: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  subscribe(characteristic: number, onPacket: (packet: Uint8Array) => void): Promise<void>;
  /** Resolves when the device goes out of reach. */
  dropped: Promise<void>;
}

/** Bluetooth devices as bytes in and out. */
export interface Bluetooth {
  /** A browser has the rider choose in a window of its own, and finds only the device that they chose. */
  hasChooser: boolean;
  /** Resolves when the search is over. A device may be found more than once. */
  search(service: number, onFound: (device: FoundDevice) => void, signal: AbortSignal): Promise<void>;
  /** May wait for as long as the device is out of reach. Aborting gives up, or disconnects. */
  connect(deviceId: string, service: number, signal: AbortSignal): Promise<Connection>;
}

/** `forgotten` is a browser's: after a reload, most want the rider to choose each device again. */
export type BluetoothProblem = 'denied' | 'off' | 'unsupported' | 'not_found' | 'forgotten';

export class BluetoothError extends Error {
  readonly problem: BluetoothProblem;

  constructor(problem: BluetoothProblem) {
    super(`Bluetooth: ${problem}`);
    this.name = 'BluetoothError';
    this.problem = problem;
  }
}

export const UNNAMED_DEVICE = 'Unnamed device';
