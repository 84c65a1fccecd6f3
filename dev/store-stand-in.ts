// Stands in for an app store: it issues the receipts that the local billing sends, and vouches for them.
import { randomUUID } from 'node:crypto';

import { addMonths } from 'date-fns/addMonths';

import type { ReceiptChecker } from '@/server/subscription/receipt-checker';

export function issueReceipt(now: Date, riderId: string): string {
  return `local:${randomUUID()}:${riderId}:${addMonths(now, 1).getTime()}`;
}

export const localReceipts: ReceiptChecker = {
  async check(receipt) {
    const [, id, riderId, paidUntil] = /^local:([\w-]{36}):([\w-]{36}):(\d{13})$/.exec(receipt) ?? [];
    return id ? { id, riderId, paidUntil: new Date(Number(paidUntil)) } : null;
  },
};
