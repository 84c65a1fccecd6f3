import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import type { SensorKind } from '@/domain/sensors/profiles';
import type { BluetoothProblem } from '@/lib/sensors/bluetooth';

export const SENSOR_WORDS: Record<
  SensorKind,
  { name: string; short: string; icon: IconName; waking: string }
> = {
  trainer: {
    name: 'Trainer',
    short: 'Trainer',
    icon: 'bicycle-outline',
    waking: 'Plug the trainer in and pedal to wake it.',
  },
  strap: {
    name: 'Heart-rate strap',
    short: 'Heart rate',
    icon: 'heart-outline',
    waking: 'Wet the strap and put it on to wake it.',
  },
  meter: {
    name: 'Power meter',
    short: 'Power',
    icon: 'flash-outline',
    waking: 'Turn the cranks to wake the meter.',
  },
};

const IS_BROWSER = Platform.OS === 'web';

export const NO_BLUETOOTH = IS_BROWSER
  ? {
      title: 'This browser has no Bluetooth',
      message:
        'To use sensors, open Pacewright in Chrome or Edge on a computer or on Android, or in the phone app. You can still ride to the timer.',
    }
  : { title: 'This copy of the app has no Bluetooth', message: 'You can still ride to the timer.' };

export const CONTROL_REFUSED =
  "The trainer won't take control. Close any other app that uses it, or ride with your gears.";

export function adviceFor(problem: BluetoothProblem, kind: SensorKind): string {
  switch (problem) {
    case 'denied':
      return IS_BROWSER
        ? 'Bluetooth is blocked. Allow it for this site and for the browser, then pair again.'
        : "Pacewright isn't allowed to find nearby devices. Allow it in Settings, then pair again.";
    case 'off':
      return 'Bluetooth is off. Turn it on in your system settings.';
    case 'unsupported':
      return 'This device has no Bluetooth for sensors. You can still ride to the timer.';
    case 'forgotten':
      return 'This needs pairing again.';
    case 'not_found': {
      const location = Platform.OS === 'android' ? ' Before Android 12, Location must be on too.' : '';
      return `${IS_BROWSER ? 'Nothing was paired.' : 'None found.'} ${SENSOR_WORDS[kind].waking} Close any other app that uses it, then pair again.${location}`;
    }
  }
}
