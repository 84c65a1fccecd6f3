import { PROFILES, TRAINER_CHARACTERISTICS } from '@/domain/sensors/profiles';
import { OP_CODES, RESULTS } from '@/domain/sensors/trainer-commands';
import { type Bluetooth, BluetoothError } from '@/lib/sensors/bluetooth';

import type { Switches } from '../device/switches';
import type { FastClock } from './fast-clock';
import { type Pedalling, simulatedRider } from './simulated-rider';

const DEVICES = [
  { id: 'simulated-trainer', name: 'Simulated trainer', ...PROFILES.trainer, packet: indoorBikeData },
  { id: 'simulated-strap', name: 'Simulated strap', ...PROFILES.strap, packet: heartRateMeasurement },
];
const [TRAINER] = DEVICES;
const DROPOUT = { everySec: 300, forSec: 20 };
const FLAGS = { speedCadenceAndPower: 0x44, onTheSkin: 0x06 };
const POWER_RANGE = uint16s(0, 2000, 1);

function uint16s(...values: number[]): Uint8Array {
  return Uint8Array.from(values.flatMap((value) => [value & 0xff, value >> 8]));
}

function indoorBikeData({ power, cadence }: Pedalling): Uint8Array {
  const hundredthsOfKph = 35 * cadence;
  return uint16s(FLAGS.speedCadenceAndPower, hundredthsOfKph, 2 * cadence, power);
}

function heartRateMeasurement({ hr }: Pedalling): Uint8Array {
  return Uint8Array.of(FLAGS.onTheSkin, hr);
}

/** A trainer and a strap that speak the real ones' bytes, under one simulated rider. */
export function createSimulatedBluetooth(clock: FastClock, switches: Pick<Switches, 'trainer'>): Bluetooth {
  const pedal = simulatedRider(() => switches.trainer === 'fade');
  const links = new Set<(pedalling: Pedalling) => void>();
  let stopPedalling: (() => void) | undefined;
  let heldW: number | null = null;
  let second = 0;

  function rideSecond(): void {
    second++;
    const pedalling = pedal(heldW);
    links.forEach((link) => link(pedalling));
  }

  function everySecond(signal: AbortSignal, link: (pedalling: Pedalling) => void): void {
    if (links.add(link).size === 1) stopPedalling = clock.onSecond(rideSecond);
    signal.addEventListener('abort', () => links.delete(link) && links.size === 0 && stopPedalling?.());
  }

  /** Control lasts for one connection. */
  function controlPoint(): (command: Uint8Array) => number {
    let hasControl = false;
    return ([opCode, low, high]) => {
      hasControl = switches.trainer !== 'refuse' && (hasControl || opCode === OP_CODES.requestControl);
      if (!hasControl) return RESULTS.notPermitted;
      if (opCode === OP_CODES.setPower) heldW = low + 256 * high;
      if (opCode === OP_CODES.simulate) heldW = null;
      return RESULTS.success;
    };
  }

  return {
    hasChooser: false,

    async search(wanted, onFound) {
      for (const { id, name, service } of DEVICES) if (service === wanted) onFound({ id, name });
    },

    connect: (deviceId, _service, signal) =>
      new Promise((resolve, reject) => {
        const device = DEVICES.find(({ id }) => id === deviceId);
        if (!device) return reject(new BluetoothError('forgotten'));
        const subscribers = new Map<number, (packet: Uint8Array) => void>();
        const obey = controlPoint();
        let drop: (() => void) | undefined;

        everySecond(signal, (pedalling) => {
          const isInDropout = second % DROPOUT.everySec >= DROPOUT.everySec - DROPOUT.forSec;
          if (device === TRAINER && switches.trainer === 'drop' && isInDropout) return drop?.();
          if (drop) return subscribers.get(device.readings)?.(device.packet(pedalling));
          resolve({
            dropped: new Promise((resolveDrop) => (drop = resolveDrop)),
            read: async () => POWER_RANGE,
            subscribe: async (characteristic, onPacket) => void subscribers.set(characteristic, onPacket),
            write: async (_, command) =>
              subscribers.get(TRAINER_CHARACTERISTICS.controlPoint)?.(
                Uint8Array.of(OP_CODES.reply, command[0], obey(command)),
              ),
          });
        });
      }),
  };
}
