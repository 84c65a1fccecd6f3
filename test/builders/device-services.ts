import type { Billing } from '@/lib/billing';
import type { Push, PushEvent } from '@/lib/push/push';

export function aStore(changes: Partial<Billing> = {}): Billing {
  return {
    getState: async () => ({ state: 'trial', price: '€8.50', period: 'month' }),
    subscribe: async () => 'new-receipt',
    restore: async () => null,
    manage: jest.fn(async () => {}),
    ...changes,
  };
}

/** Has a token only once permission has been asked for and given. */
export function aPush({ isAllowed = true } = {}): Push & { deliver: (event: PushEvent) => void } {
  const listeners = new Set<(event: PushEvent) => void>();
  let hasPermission = false;
  return {
    requestPermission: jest.fn(async () => (hasPermission = isAllowed)),
    getToken: async () => (hasPermission ? { token: 'push-token', platform: 'ios' } : null),
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    deliver: (event) => listeners.forEach((listener) => listener(event)),
  };
}
