import { Platform, ProductType, PurchasePlugin, store } from 'capacitor-plugin-cdv-purchase';
import { firstValueFrom, from, merge, type ObservableInput, Subject, timeout } from 'rxjs';
import { PRODUCT_ID } from '#models/unlock/entitlement';
import { StoreFailure } from '#models/unlock/store';

export const ANSWER_MS = 10_000;

/** Many of the plugin's promises never settle when something goes wrong. */
export function within<T>(
  ms: number,
  outcome: StoreFailure['outcome'],
  work: ObservableInput<T>,
): Promise<T> {
  const fail = (): never => {
    throw new StoreFailure(outcome);
  };
  return firstValueFrom(from(work).pipe(timeout({ first: ms, with: fail })));
}

/** Brings the plugin to where it knows the product and the purchases, however often that fails. */
export class StoreConnection {
  private readonly platform = store.defaultPlatform();
  private readonly product = {
    id: PRODUCT_ID,
    type: ProductType.NON_CONSUMABLE,
    platform: this.platform,
  };
  private readonly errors = new Subject<unknown>();
  private opening?: Promise<CdvPurchase.Offer>;

  readonly isAndroid = this.platform === Platform.GOOGLE_PLAY;

  constructor() {
    store.register(this.product);
    store.error((error) => this.errors.next(error));
  }

  offer(): Promise<CdvPurchase.Offer> {
    this.opening ??= this.open().catch((error: unknown) => {
      this.opening = undefined;
      throw error;
    });
    return this.opening;
  }

  /** Android sends its purchases in an event, some time after the call has resolved. */
  async refreshPurchases(): Promise<void> {
    await this.offer();
    if (!this.isAndroid) return;
    const answers = new Subject<void>();
    const listener = await PurchasePlugin.addListener('setPurchases', () => answers.next());
    try {
      await Promise.all([within(ANSWER_MS, 'unreachable', answers), store.restorePurchases()]);
    } finally {
      await listener.remove();
    }
  }

  private async open(): Promise<CdvPurchase.Offer> {
    const loading = this.load().catch((error: unknown) => error);
    const error = await within(ANSWER_MS, 'unreachable', merge(this.errors, loading));
    if (error) throw new StoreFailure('unreachable');
    const offer = store.get(PRODUCT_ID)?.getOffer();
    if (!offer) throw new StoreFailure('unavailable');
    return offer;
  }

  /** `initialize` works once and never repeats a failed step, so later tries take its steps. */
  private async load(): Promise<void> {
    const adapter = store.getAdapter(this.platform);
    if (!adapter) return void (await store.initialize([this.platform]));
    if (!adapter.ready) {
      await PurchasePlugin.init();
      adapter.ready = true;
    }
    await adapter.loadProducts([this.product]);
    await adapter.loadReceipts();
  }
}
