import type { Bluetooth } from '@/lib/sensors/bluetooth';
import { deviceBluetooth } from '@/lib/sensors/device-bluetooth';

import type { Switches } from '../device/switches';
import type { FastClock } from './fast-clock';
import { createSimulatedBluetooth } from './simulated-bluetooth';

/** The simulated devices or, where there is a radio and the switch asks for it, real ones. */
export function createDevBluetooth(clock: FastClock, switches: Switches): Bluetooth {
  const simulated = createSimulatedBluetooth(clock, switches);
  const chosen = (): Bluetooth => (switches.sensors === 'real' && deviceBluetooth) || simulated;
  return {
    get hasChooser() {
      return chosen().hasChooser;
    },
    search: (...search) => chosen().search(...search),
    connect: (...device) => chosen().connect(...device),
  };
}
