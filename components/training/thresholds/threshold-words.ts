/** `name` is for the middle of a sentence. */
export const THRESHOLD_WORDS = {
  ftp: {
    title: 'FTP',
    name: 'FTP',
    unit: 'W',
    meaning: 'The most power you can hold for about an hour.',
    test: 'Take 95% of your best 20 minutes.',
    invitation: 'Got a power meter or a smart trainer? Add your FTP, and targets switch to watts.',
  },
  threshold_hr: {
    title: 'Threshold HR',
    name: 'threshold HR',
    unit: 'bpm',
    meaning: 'The highest pulse you can hold for about an hour.',
    test: 'Take your average over the last 20 minutes of a flat-out half hour.',
    invitation: 'Got a heart-rate strap? Add your threshold, and rides without power get their load from it.',
  },
} as const;
