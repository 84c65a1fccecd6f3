import type { PersonaId } from '../rider';

export interface Persona {
  name: string;
  style: string;
  philosophy: string;
  /** Shares of riding time in a typical loading week. They add up to 100. */
  mix: { easyPct: number; moderatePct: number; hardPct: number };
}

const SWEET_SPOT_MIX = { easyPct: 75, moderatePct: 15, hardPct: 10 };

export const PERSONAS: Record<PersonaId, Persona> = {
  data: {
    name: 'The Analyst',
    style: 'Data-driven',
    philosophy: 'Sweet-spot and threshold work in measured steps, for the most fitness from each hour.',
    mix: SWEET_SPOT_MIX,
  },
  polarized: {
    name: 'The Purist',
    style: 'Polarized',
    philosophy: 'About 80% truly easy and up to 20% properly hard, with almost nothing in between.',
    mix: { easyPct: 80, moderatePct: 0, hardPct: 20 },
  },
  motivational: {
    name: 'The Spark',
    style: 'Motivational',
    philosophy: "The Analyst's training, from a coach who cheers you through every ride.",
    mix: SWEET_SPOT_MIX,
  },
};
