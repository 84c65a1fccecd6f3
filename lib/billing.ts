import type { SubscriptionState } from '@/contract/subscription';

export interface StoreState {
  /** What the store believes. Access follows the server's record, never this. */
  state: SubscriptionState;
  /** In the rider's currency, ready to show. */
  price: string;
  period: 'month' | 'year';
}

/** A store. Its receipts count only once the server has checked them. */
export interface Billing {
  getState(): Promise<StoreState>;
  /**
   * Gives a receipt, or rejects when the purchase is refused or abandoned. The store must keep `riderId` with the
   * purchase: as `appAccountToken` in StoreKit, or `obfuscatedAccountId` in Play Billing.
   */
  subscribe(riderId: string): Promise<string>;
  /** Gives the receipt of a purchase that still holds, or null. */
  restore(): Promise<string | null>;
  /** Opens the store's own page for changing or cancelling. */
  manage(): Promise<void>;
}
