import { openConnect } from '@/components/training/links';
import type { Action } from '@/components/ui/button';

/** The way out of every empty state on Progress. */
export const ADD_RIDES: Action = { label: 'Add your rides', onPress: openConnect };
