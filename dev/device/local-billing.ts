import type { Billing } from '@/lib/billing';
import { showToast } from '@/lib/toast';

import { agrees, type Switches } from './switches';

/** A store that takes no money. Its receipts come from the dev server, the only server that accepts them. */
export function createLocalBilling(apiUrl: string, switches: Switches): Billing {
  async function issueReceipt(): Promise<string> {
    if (!(await agrees(switches.billing))) throw new Error('The local store is set to refuse.');
    const response = await fetch(`${apiUrl}/dev/receipts`, { method: 'POST' });
    const { receipt } = await response.json();
    return receipt;
  }

  return {
    getState: async () => ({ state: switches.store, price: '£9.99', period: 'month' }),
    async subscribe() {
      const receipt = await issueReceipt();
      switches.store = 'active';
      return receipt;
    },
    restore: async () => (['active', 'grace'].includes(switches.store) ? issueReceipt() : null),
    manage: async () => showToast('A real store would open its subscription page here.'),
  };
}
