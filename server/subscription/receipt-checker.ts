export interface Purchase {
  /** The same through every renewal of one subscription. */
  id: string;
  /** As the app gave it to the store when buying. Null if the store holds none. */
  riderId: string | null;
  paidUntil: Date;
}

export interface ReceiptChecker {
  /** Asks the store. Null means that the receipt is not a true one. */
  check(receipt: string): Promise<Purchase | null>;
}
