import { clamp, delay, noop, withTimeout } from 'es-toolkit';

import { readPowerRange } from '@/domain/sensors/packets';
import { TRAINER_CHARACTERISTICS } from '@/domain/sensors/profiles';
import { COMMANDS, isControlLost, resultOf, RESULTS } from '@/domain/sensors/trainer-commands';

import type { Connection } from './bluetooth';

const REPLY_MS = 5000;
const RETRY_MS = 5000;

/** Watts to hold, null to let go, or undefined to take control and change nothing. */
export type Resistance = number | null | undefined;

/** Resolves once the trainer has answered. While it is busy, only the latest wish is kept. */
export type TrainerControl = (resistance: Resistance) => Promise<void>;

/** For one connection. It asks nothing of the trainer until it is first called, and a call after a refusal asks again. */
export async function controlTrainer(
  connection: Connection,
  onAnswer: (isObeyed: boolean) => void,
): Promise<TrainerControl> {
  const { controlPoint, powerRange, status } = TRAINER_CHARACTERISTICS;
  let hasControl = false;
  let wanted: Resistance;
  let applied: { resistance: Resistance } | null = null;
  let working: Promise<void> | null = null;
  let onReply: (packet: Uint8Array) => void = noop;

  function loseControl(): void {
    hasControl = false;
    applied = null;
  }

  // An exercise bike may have none of these and still give its readings.
  const range = await connection.read(powerRange).then(readPowerRange, () => null);
  await connection.subscribe(status, (packet) => isControlLost(packet) && loseControl()).catch(noop);
  await connection.subscribe(controlPoint, (packet) => onReply(packet)).catch(noop);

  function send(command: Uint8Array<ArrayBuffer>): Promise<number> {
    const reply = new Promise<number>((resolve) => {
      onReply = (packet) => {
        const result = resultOf(command, packet);
        if (result !== undefined) resolve(result);
      };
    });
    return withTimeout(() => connection.write(controlPoint, command).then(() => reply), REPLY_MS);
  }

  async function insist(command: Uint8Array<ArrayBuffer>): Promise<void> {
    if ((await send(command)) !== RESULTS.success) throw new Error('The trainer refused a command.');
  }

  async function apply(resistance: Resistance): Promise<void> {
    if (!hasControl) {
      await insist(COMMANDS.requestControl);
      // A trainer that is running already calls this a failure.
      await send(COMMANDS.start);
      hasControl = true;
    }
    if (typeof resistance === 'number') {
      await insist(COMMANDS.setPower(range ? clamp(resistance, range.min, range.max) : resistance));
    } else if (resistance === null && (await send(COMMANDS.flatRoad)) !== RESULTS.success) {
      await insist(COMMANDS.reset);
      hasControl = false;
    }
    applied = { resistance };
  }

  async function catchUp(): Promise<void> {
    try {
      while (!applied || applied.resistance !== wanted) await apply(wanted);
      onAnswer(true);
    } catch {
      loseControl();
      onAnswer(false);
      await delay(RETRY_MS);
    }
  }

  return async (resistance) => {
    wanted = resistance;
    if (!applied || applied.resistance !== wanted) working ??= catchUp().finally(() => (working = null));
    await working;
  };
}
