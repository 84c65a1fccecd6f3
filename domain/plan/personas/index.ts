import type { PersonaId } from '@/domain/rider';

import { ANALYST } from './analyst';
import type { Persona } from './persona';
import { PURIST } from './purist';
import { SPARK } from './spark';

export type { Persona };

export const PERSONAS: Record<PersonaId, Persona> = { data: ANALYST, polarized: PURIST, motivational: SPARK };
