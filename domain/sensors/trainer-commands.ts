// What is written to a Fitness Machine's control point, and what it answers.

export const OP_CODES = {
  requestControl: 0x00,
  reset: 0x01,
  setPower: 0x05,
  start: 0x07,
  simulate: 0x11,
  reply: 0x80,
};
export const RESULTS = { success: 0x01, notSupported: 0x02, notPermitted: 0x05 };
const CONTROL_LOST = 0xff;
/** Tarmac in ten-thousandths, and a rider on the hoods in hundredths of a kg/m. */
const RESISTANCE = { rolling: 40, air: 51 };

export const COMMANDS = {
  requestControl: Uint8Array.of(OP_CODES.requestControl),
  start: Uint8Array.of(OP_CODES.start),
  /** Drops every target, and our control with them. */
  reset: Uint8Array.of(OP_CODES.reset),
  /** No wind and no slope: the rider sets the effort with the gears. */
  flatRoad: Uint8Array.of(OP_CODES.simulate, 0, 0, 0, 0, RESISTANCE.rolling, RESISTANCE.air),
  setPower: (watts: number): Uint8Array<ArrayBuffer> =>
    Uint8Array.of(OP_CODES.setPower, watts & 0xff, watts >> 8),
};

/** Undefined for a packet that doesn't answer `command`. */
export function resultOf(command: Uint8Array, [opCode, answered, result]: Uint8Array): number | undefined {
  return opCode === OP_CODES.reply && answered === command[0] ? result : undefined;
}

export function isControlLost([status]: Uint8Array): boolean {
  return status === CONTROL_LOST;
}
