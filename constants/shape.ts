export const RADII = { bar: 3, field: 12, row: 16, card: 20, sheet: 24 } as const;

/** The app's width in a wide window. */
export const COLUMN_WIDTH = 560;
