export const SOURCE_NAMES = { strava: 'Strava', garmin: 'Garmin', wahoo: 'Wahoo' } as const;
