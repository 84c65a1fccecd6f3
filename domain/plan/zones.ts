/** `upToPct` is the zone's top in % of FTP, inclusive. */
export const ZONES = [
  { zone: 1, name: 'Recovery', upToPct: 55 },
  { zone: 2, name: 'Endurance', upToPct: 75 },
  { zone: 3, name: 'Tempo', upToPct: 90 },
  { zone: 4, name: 'Threshold', upToPct: 105 },
  { zone: 5, name: 'VO2 max', upToPct: 120 },
  { zone: 6, name: 'Anaerobic', upToPct: 150 },
  { zone: 7, name: 'Sprint', upToPct: Infinity },
] as const;

export type Zone = (typeof ZONES)[number]['zone'];

export function zoneOf(pctOfFtp: number): Zone {
  return ZONES.find(({ upToPct }) => pctOfFtp <= upToPct)?.zone ?? 7;
}
