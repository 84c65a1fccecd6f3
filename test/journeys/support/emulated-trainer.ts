import type { Browser, Page } from '@playwright/test';

const ADDRESS = '09:09:09:09:09:09';
const NAME = 'Emulated trainer';
const FITNESS_MACHINE = 0x1826;
const [BIKE_DATA, POWER_RANGE, CONTROL_POINT] = [0x2ad2, 0x2ad8, 0x2ad9];
const CLIENT_CONFIGURATION = 0x2902;
/** Chromium can't push a notification, but answering a read fires the same listener. So each can be read. */
const CHARACTERISTICS = [
  [BIKE_DATA, { read: true, notify: true }],
  [POWER_RANGE, { read: true }],
  [CONTROL_POINT, { read: true, write: true, indicate: true }],
] as const;

declare global {
  var chosenDevice: BluetoothDevice;
}

const uuidOf = (number: number) => `0000${number.toString(16)}-0000-1000-8000-00805f9b34fb`;

/** Runs in the page. */
function noteChosenDevice() {
  const requestDevice = navigator.bluetooth.requestDevice.bind(navigator.bluetooth);
  navigator.bluetooth.requestDevice = async (options) =>
    (globalThis.chosenDevice = await requestDevice(options));
}

/** A smart trainer in Chromium's Bluetooth emulation, which the page reaches through the real Web Bluetooth API. */
export async function emulateTrainer(browser: Browser, page: Page) {
  const radio = await browser.newBrowserCDPSession();
  const chooser = await page.context().newCDPSession(page);
  const numbers = new Map<string, number>();
  const values = new Map([[POWER_RANGE, '0000d0070100']]);
  /** What the page wrote to the control point, in hex. */
  const commands: string[] = [];

  async function addService() {
    const { serviceId } = await radio.send('BluetoothEmulation.addService', {
      address: ADDRESS,
      serviceUuid: uuidOf(FITNESS_MACHINE),
    });
    for (const [number, properties] of CHARACTERISTICS) {
      const { characteristicId } = await radio.send('BluetoothEmulation.addCharacteristic', {
        serviceId,
        characteristicUuid: uuidOf(number),
        properties,
      });
      await radio.send('BluetoothEmulation.addDescriptor', {
        characteristicId,
        descriptorUuid: uuidOf(CLIENT_CONFIGURATION),
      });
      numbers.set(characteristicId, number);
    }
  }

  async function notify(characteristic: number, hex: string) {
    values.set(characteristic, hex);
    await page.evaluate(
      async ([service, wanted]) => {
        const machine = await chosenDevice.gatt?.getPrimaryService(service);
        await (await machine?.getCharacteristic(wanted))?.readValue();
      },
      [FITNESS_MACHINE, characteristic],
    );
  }

  radio.on('BluetoothEmulation.gattOperationReceived', async (operation) => {
    await serving;
    await radio.send('BluetoothEmulation.simulateGATTOperationResponse', { ...operation, code: 0 });
  });
  radio.on('BluetoothEmulation.descriptorOperationReceived', ({ descriptorId, type }) =>
    radio.send('BluetoothEmulation.simulateDescriptorOperationResponse', { descriptorId, type, code: 0 }),
  );
  radio.on(
    'BluetoothEmulation.characteristicOperationReceived',
    async ({ characteristicId, type, data = '' }) => {
      const value = Buffer.from(values.get(numbers.get(characteristicId) ?? 0) ?? '', 'hex');
      await radio.send('BluetoothEmulation.simulateCharacteristicOperationResponse', {
        characteristicId,
        type,
        code: 0,
        data: type === 'read' ? value.toString('base64') : undefined,
      });
      if (type !== 'write') return;
      const command = Buffer.from(data, 'base64').toString('hex');
      await notify(CONTROL_POINT, `80${command.slice(0, 2)}01`);
      commands.push(command);
    },
  );
  const answered = new Set<string>();
  chooser.on('DeviceAccess.deviceRequestPrompted', async ({ id, devices: [device] }) => {
    if (!device || answered.has(id)) return;
    answered.add(id);
    await chooser.send('DeviceAccess.selectPrompt', { id, deviceId: device.id });
  });

  await chooser.send('DeviceAccess.enable');
  await radio.send('BluetoothEmulation.enable', { state: 'powered-on', leSupported: true });
  await radio.send('BluetoothEmulation.simulatePreconnectedPeripheral', {
    address: ADDRESS,
    name: NAME,
    manufacturerData: [],
    knownServiceUuids: [uuidOf(FITNESS_MACHINE)],
  });
  let serving = addService();
  await serving;
  await page.addInitScript(noteChosenDevice);

  return {
    commands,
    /** An Indoor Bike Data packet, in hex. */
    send: (packet: string) => notify(BIKE_DATA, packet),
    /** The emulation forgets a device's services when it disconnects. */
    disconnect: () =>
      (serving = radio
        .send('BluetoothEmulation.simulateGATTDisconnection', { address: ADDRESS })
        .then(addService)),
  };
}
