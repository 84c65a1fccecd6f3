export const RECORD_METRICS = ['p5s', 'p1m', 'p5m', 'p20m', 'p60m', 'longest', 'climb'] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];

/** `sec` is the window of a best-power record. The other two are in metres. */
export const METRIC_DETAILS: Record<RecordMetric, { label: string; sec: number | null }> = {
  p5s: { label: '5 s', sec: 5 },
  p1m: { label: '1 min', sec: 60 },
  p5m: { label: '5 min', sec: 300 },
  p20m: { label: '20 min', sec: 1200 },
  p60m: { label: '60 min', sec: 3600 },
  longest: { label: 'Longest ride', sec: null },
  climb: { label: 'Most climbing', sec: null },
};
