/** The annual Pro plan, as the store sells it to this user. */
export interface Offer {
  /** The yearly price, formatted by the store in the account's currency. */
  displayPrice: string;
  /** Identifies the base plan on Google Play. Null on the App Store. */
  offerToken: string | null;
}

export interface ProStatus {
  isActive: boolean;
  /** Unix time, including a grace period. Null when inactive, and on Google Play, which reports none. */
  expiresAt: number | null;
}

export type PurchaseResult =
  | { outcome: 'purchased'; status: ProStatus }
  /** Waits for an approval or a payment. It grants nothing until the purchase listener reports it. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' };

export type RestoreResult = { outcome: 'answered'; status: ProStatus } | { outcome: 'cancelled' };

/** Every method rejects when the store is unreachable or refuses. None has a timeout of its own. */
export interface Billing {
  getOffer(): Promise<Offer>;
  /** Presents the store's payment sheet, and settles when the user leaves it. */
  purchase(offer: Offer): Promise<PurchaseResult>;
  /** Synchronizes with the store account. It can ask for the account password. */
  restore(): Promise<RestoreResult>;
  /** Reads the subscription without any prompt. */
  isProActive(): Promise<ProStatus>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openSubscriptionSettings(): Promise<void>;
  /**
   * Reports a transaction that arrives outside `purchase`: an approved pending purchase, a renewal or a
   * refund. Read the result with `isProActive`. Returns a function that removes `listener`.
   */
  addTransactionListener(listener: () => void): () => void;
}
