import { type PacketReader, powerMeterReader, readHeartRate, readIndoorBikeData } from './packets';

export const SENSOR_KINDS = ['trainer', 'strap', 'meter'] as const;
export type SensorKind = (typeof SENSOR_KINDS)[number];

/** The Bluetooth SIG's numbers for a service and for the characteristic that carries its readings. */
interface Profile {
  service: number;
  readings: number;
  newReader(): PacketReader;
}

export const PROFILES: Record<SensorKind, Profile> = {
  trainer: { service: 0x1826, readings: 0x2ad2, newReader: () => readIndoorBikeData },
  strap: { service: 0x180d, readings: 0x2a37, newReader: () => readHeartRate },
  meter: { service: 0x1818, readings: 0x2a63, newReader: powerMeterReader },
};

export const TRAINER_CHARACTERISTICS = { powerRange: 0x2ad8, controlPoint: 0x2ad9, status: 0x2ada };
