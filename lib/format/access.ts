import type { Subscription } from '@/contract/subscription';

/** What the rider has, or last had. */
export function accessName({
  state,
  renewsAt,
  isGranted,
}: Subscription): 'trial' | 'access' | 'subscription' {
  if (state === 'trial' || !renewsAt) return 'trial';
  return isGranted ? 'access' : 'subscription';
}

/** False only for what a store renews by itself, and for what has ended already. */
export function isRunningOut({ state, isGranted }: Subscription): boolean {
  return state === 'active' ? isGranted : state !== 'expired';
}
