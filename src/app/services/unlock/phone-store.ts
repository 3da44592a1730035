import { CdvPurchase as Plugin, ErrorCode, store } from 'capacitor-plugin-cdv-purchase';
import { BehaviorSubject, filter } from 'rxjs';
import { PRODUCT_ID } from '#models/unlock/entitlement';
import type { Grant, Store, StoreOutcome } from '#models/unlock/store';
import { ANSWER_MS, StoreConnection, within } from './store-connection';

/** The reader may be signing in, or confirming with their bank. A later approval still unlocks. */
const SHEET_MS = 120_000;

/** Android passes on Play Billing's own response codes, as strings. */
const OUTCOME_BY_CODE: Partial<Record<string, StoreOutcome>> = {
  [ErrorCode.PAYMENT_CANCELLED]: 'cancelled',
  '1': 'cancelled',
  '7': 'alreadyOwned',
  '-3': 'unreachable',
  '-1': 'unreachable',
  '2': 'unreachable',
  '12': 'unreachable',
};

const { APPROVED, FINISHED, INITIATED, PENDING } = Plugin.TransactionState;

function transactionsOf(productId: string): CdvPurchase.Transaction[] {
  return store.localTransactions.filter(({ products }) => products[0]?.id === productId);
}

/** The plugin's own `owned` is true on iOS while a parent has yet to agree. */
function isApproved({ state }: CdvPurchase.Transaction): boolean {
  return state === APPROVED || state === FINISHED;
}

function isWaiting({ state, isPending }: CdvPurchase.Transaction): boolean {
  return state === PENDING || (state === INITIATED && isPending === true);
}

/** The App Store or Google Play. */
export class PhoneStore implements Store {
  private readonly connection = new StoreConnection();
  private readonly updates = new BehaviorSubject<void>(undefined);

  constructor(private readonly grant: Grant) {
    store
      .when()
      .receiptUpdated(() => this.updates.next())
      .approved(() => void this.collect().catch(console.warn));
  }

  async price(): Promise<string> {
    return (await this.connection.offer()).pricingPhases[0]?.price ?? '';
  }

  async owned(productId: string): Promise<boolean | null> {
    await this.connection.refreshPurchases();
    if (await this.collect(productId)) return true;
    // iOS reports a purchase once a process, and the page may have been reloaded since.
    return this.connection.isAndroid ? false : null;
  }

  async buy(): Promise<StoreOutcome> {
    const offer = await this.connection.offer();
    if (await this.collect()) return 'alreadyOwned';
    const error = await within(SHEET_MS, 'unanswered', offer.order());
    if (error) {
      const outcome = OUTCOME_BY_CODE[error.code] ?? 'refused';
      if (outcome !== 'alreadyOwned') return outcome;
      await this.connection.refreshPurchases();
      return this.standing('alreadyOwned', 'restoreFailed');
    }
    // An order resolves alike whether it is paid or pending. Only its transaction tells.
    const isKnown = (): boolean =>
      transactionsOf(PRODUCT_ID).some((one) => isApproved(one) || isWaiting(one));
    await within(ANSWER_MS, 'unanswered', this.updates.pipe(filter(isKnown)));
    return this.standing('bought', 'unanswered');
  }

  async restore(): Promise<StoreOutcome> {
    await this.connection.refreshPurchases();
    // On iOS this asks for a sign-in, so nothing else calls it.
    const error =
      !this.connection.isAndroid &&
      (await within(SHEET_MS, 'unanswered', store.restorePurchases()));
    return this.standing('restored', error ? 'restoreFailed' : 'nothingToRestore');
  }

  private async standing(ifOwned: StoreOutcome, ifAbsent: StoreOutcome): Promise<StoreOutcome> {
    if (await this.collect()) return ifOwned;
    return transactionsOf(PRODUCT_ID).some(isWaiting) ? 'pending' : ifAbsent;
  }

  /** Grants an approved purchase, and then finishes it. Answers whether there is one. */
  private async collect(productId = PRODUCT_ID): Promise<boolean> {
    const approved = transactionsOf(productId).filter(isApproved);
    if (approved.length === 0) return false;
    await this.grant();
    // Android needs the product for this. Without it, the next check finishes the purchase.
    for (const transaction of approved) {
      if (transaction.state === APPROVED) await transaction.finish();
    }
    return true;
  }
}
