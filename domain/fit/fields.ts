import { FitBaseType, FitEncoder, type FitEncoderField } from 'fit-file-parser/encoder';

export const FIT_CYCLING = 2;
const FILE_ID_MESSAGE = 0;
const DEVELOPMENT_MANUFACTURER = 255;
/** A field holds 255 bytes, and text ends in a NUL. */
const MAX_TEXT_BYTES = 254;

type FieldOf<Value> = (number: number, value: Value) => FitEncoderField;

function numeric(baseType: FitBaseType, size: number): FieldOf<number> {
  return (number, value) => ({ number, size, baseType, value });
}

export const choice = numeric(FitBaseType.Enum, 1);
export const uint8 = numeric(FitBaseType.Uint8, 1);
export const uint16 = numeric(FitBaseType.Uint16, 2);
export const uint32 = numeric(FitBaseType.Uint32, 4);

export function instant(number: number, value: Date): FitEncoderField {
  return uint32(number, FitEncoder.toFitTimestamp(value));
}

export function text(number: number, words: string): FitEncoderField {
  const { read } = new TextEncoder().encodeInto(words, new Uint8Array(MAX_TEXT_BYTES));
  const value = FitEncoder.string(words.slice(0, read));
  return { number, size: value.byteLength, baseType: FitBaseType.String, value };
}

/** Bike computers take two files with the same type, serial number and time to be one. */
interface FileId {
  type: number;
  serialNumber: number;
  createdAt: Date;
  productName?: string;
}

export function startFitFile(id: FileId): FitEncoder {
  const fields = {
    type: choice(0, id.type),
    manufacturer: uint16(1, DEVELOPMENT_MANUFACTURER),
    product: uint16(2, 0),
    serialNumber: numeric(FitBaseType.Uint32z, 4)(3, id.serialNumber),
    timeCreated: instant(4, id.createdAt),
    ...(id.productName ? { productName: text(8, id.productName) } : {}),
  };
  return new FitEncoder().writeMessage(FILE_ID_MESSAGE, Object.values(fields));
}
