/// <reference types="web-bluetooth" />
import { type Bluetooth, BluetoothError, type BluetoothProblem, UNNAMED_DEVICE } from './bluetooth';

const chosen = new Map<string, BluetoothDevice>();

/** Chromium throws a NotFoundError for all of these, and tells them apart only in its message. */
async function problemOf({ name, message }: Error): Promise<BluetoothProblem> {
  if (name === 'SecurityError' || /denied|disabled/i.test(message)) return 'denied';
  const isOff = /adapter/i.test(message) || !(await navigator.bluetooth.getAvailability());
  return isOff ? 'off' : 'not_found';
}

async function deviceOf(id: string): Promise<BluetoothDevice> {
  const device =
    chosen.get(id) ?? (await navigator.bluetooth.getDevices?.())?.find((known) => known.id === id);
  if (!device) throw new BluetoothError('forgotten');
  return device;
}

function bytesOf({ buffer, byteOffset, byteLength }: DataView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

const webBluetooth: Bluetooth = {
  hasChooser: true,

  async search(service, onFound) {
    try {
      const device = await navigator.bluetooth.requestDevice({ filters: [{ services: [service] }] });
      chosen.set(device.id, device);
      onFound({ id: device.id, name: device.name || UNNAMED_DEVICE });
    } catch (error) {
      throw new BluetoothError(await problemOf(error as Error));
    }
  },

  async connect(deviceId, serviceNumber, signal) {
    const device = await deviceOf(deviceId);
    const { gatt } = device;
    if (!gatt) throw new BluetoothError('forgotten');
    signal.throwIfAborted();
    signal.addEventListener('abort', () => gatt.disconnect());
    await gatt.connect();
    const dropped = new Promise<void>((resolve) =>
      device.addEventListener('gattserverdisconnected', () => resolve(), { signal }),
    );
    const service = await gatt.getPrimaryService(serviceNumber);
    return {
      dropped,
      read: async (number) => bytesOf(await (await service.getCharacteristic(number)).readValue()),
      write: async (number, bytes) => (await service.getCharacteristic(number)).writeValueWithResponse(bytes),
      async subscribe(number, onPacket) {
        const characteristic = await service.getCharacteristic(number);
        const pass = (): void => characteristic.value && onPacket(bytesOf(characteristic.value));
        characteristic.addEventListener('characteristicvaluechanged', pass, { signal });
        await characteristic.startNotifications();
      },
    };
  },
};

/** Null in Safari and Firefox, and on a page that isn't served over HTTPS. */
export const deviceBluetooth: Bluetooth | null = 'bluetooth' in navigator ? webBluetooth : null;
