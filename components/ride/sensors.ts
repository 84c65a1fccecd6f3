export const SENSORS = {
  power: { name: 'Power', unit: 'W' },
  hr: { name: 'Heart rate', unit: 'bpm' },
} as const;

export type Sensor = keyof typeof SENSORS;
