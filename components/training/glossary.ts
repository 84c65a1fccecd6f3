/** The training terms, each with its everyday name and a meaning that assumes no other. */
export const GLOSSARY = {
  TSS: {
    name: 'Load',
    meaning:
      'How much a ride takes out of you, from its length and how hard it was. An hour flat out is 100, and an easy hour about half of that.',
  },
  CTL: {
    name: 'Fitness',
    meaning:
      'Your average daily load over about six weeks. It climbs slowly when you ride regularly. It starts from zero, so it reads low until you have a few months of rides here.',
  },
  ATL: {
    name: 'Fatigue',
    meaning:
      'Your average daily load over about a week. It jumps after hard days and falls quickly with rest.',
  },
  TSB: {
    name: 'Form',
    meaning:
      "Last night's fitness minus last night's fatigue, so today's ride shows tomorrow. A little under zero is normal in training. Above zero, you are fresh.",
  },
  FTP: {
    name: 'Threshold power',
    meaning:
      'The most watts you can hold for about an hour. Every target is a percentage of it. Without a power meter, your heart rate at that effort does the same job.',
  },
  NP: {
    name: 'Normalized power',
    meaning:
      'The steady watts that would have tired you as much as the ride did. Surges count for more, so it is above the average on an uneven ride.',
  },
  IF: {
    name: 'Intensity',
    meaning: 'How hard a ride is as a whole, where 1.00 is riding at your threshold from start to finish.',
  },
  'Z1–Z7': {
    name: 'Zones',
    meaning:
      'Bands of effort. You can chat in Z1 and Z2, and speak in short sentences in Z3. Z4 is your threshold, and Z5 to Z7 last only minutes or seconds.',
  },
  '1–10': {
    name: 'Level',
    meaning:
      'The hardest workout or ride that you have completed in a zone in six weeks. It fades after three weeks without that work, and after illness. A higher FTP lowers it, because the same workout then takes more watts.',
  },
  'W/beat': {
    name: 'Watts per beat',
    meaning:
      "The power that you make for each heartbeat above rest, in each ride's best 10 minutes. It rises as you get fitter. Heat and tiredness lower it for a while.",
  },
  Key: {
    name: 'Key workout',
    meaning:
      'One of the rides that matter most in its week. When time is short, keep these and let the others go.',
  },
  '0–100': {
    name: 'Execution Score',
    meaning:
      'How closely a ride followed its workout. Half comes from how near the targets you were, a quarter from its length, and a quarter from your time inside the target bands.',
  },
} as const;

export type Term = keyof typeof GLOSSARY;
