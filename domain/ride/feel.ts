/** How a ride felt, in the rider's own judgement. */
export const FEELS = [1, 2, 3, 4, 5] as const;
export type Feel = (typeof FEELS)[number];

export const FEEL_WORDS: Record<Feel, string> = {
  1: 'Easy',
  2: 'Moderate',
  3: 'Hard',
  4: 'Very hard',
  5: 'All out',
};
