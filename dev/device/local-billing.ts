import type { Billing } from '@/lib/billing';
import { useSession } from '@/lib/session/session';
import { showToast } from '@/lib/toast';

import { agrees, type Switches } from './switches';

/** A store that takes no money. Its receipts come from the dev server, the only server that accepts them. */
export function createLocalBilling(apiUrl: string, switches: Switches): Billing {
  /** Like a real store, it remembers who bought, whoever signs in next. */
  let buyerId: string | null = null;

  async function issueReceipt(riderId: string | null): Promise<string> {
    if (!(await agrees(switches.billing))) throw new Error('The local store is set to refuse.');
    buyerId = riderId;
    const response = await fetch(`${apiUrl}/stand-ins/receipts`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ riderId }),
    });
    const { receipt } = await response.json();
    return receipt;
  }

  return {
    getState: async () => ({ state: switches.store, price: '£9.99', period: 'month' }),
    async subscribe(riderId) {
      const receipt = await issueReceipt(riderId);
      switches.store = 'active';
      return receipt;
    },
    // A purchase that a switch made up belongs to the first rider who asks.
    restore: async () =>
      ['active', 'grace'].includes(switches.store)
        ? issueReceipt(buyerId ?? useSession.getState().riderId)
        : null,
    manage: async () => showToast('A real store would open its subscription page here.'),
  };
}
