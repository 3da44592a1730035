import { confirmed, PRODUCT_ID } from '#models/unlock/entitlement';
import { FakePhone, notify, refuse } from './phone';
import { never } from './sources';
import { writeDeviceValue } from './device-values';

export const PRICE = '4,99 €';

/** Stores the entitlement as a purchase does. Open the app afterwards. */
export const unlock = (page) =>
  writeDeviceValue(page, 'entitlement', confirmed(new Date().toISOString()));

/** The native side of the store's plugin, with the answers and events of its Java and Swift. */
class FakeStore {
  /** What the account holds: null, 'pending' or 'bought'. */
  purchase = null;
  isFinished = false;
  isReachable = true;
  isListed = true;
  /** What comes of the payment sheet: 'bought', 'pending', 'cancelled', 'refused' or 'silence'. */
  sheet = 'bought';

  constructor(readonly page) {}

  emit = (event, data) => notify(this.page, event, data).catch(() => undefined);
}

class PlayStore extends FakeStore {
  canConnect = true;

  methods = {
    init: () => (this.canConnect ? undefined : refuse(undefined, 'Setup failure.')),
    getStorefront: () => ({ countryCode: 'DE' }),
    getAvailableProducts: () => {
      const product = {
        productId: PRODUCT_ID,
        title: 'Unlock',
        product_type: 'inapp',
        product_format: 'v11.0',
        formatted_price: PRICE,
        price_amount_micros: 4_990_000,
        price_currency_code: 'EUR',
      };
      return this.isReachable ? { products: this.isListed ? [product] : [] } : never();
    },
    // The call resolves first, and its answer follows.
    getPurchases: () => void setTimeout(() => this.emit('setPurchases', this.purchases()), 300),
    buy: async () => {
      if (this.purchase) return refuse('7', 'ITEM_ALREADY_OWNED');
      if (this.sheet === 'cancelled') return refuse('1', 'USER_CANCELED');
      if (this.sheet === 'refused') return refuse('3', 'BILLING_UNAVAILABLE');
      return this.sheet === 'silence' ? never() : this.settle(this.sheet);
    },
    acknowledgePurchase: () => void (this.isFinished = true),
  };

  purchases() {
    const purchase = {
      productIds: [PRODUCT_ID],
      purchaseToken: 'token',
      orderId: this.purchase === 'bought' ? 'GPA.1' : undefined,
      purchaseTime: Date.now(),
      getPurchaseState: this.purchase === 'bought' ? 1 : 2,
      acknowledged: this.isFinished,
    };
    return { purchases: this.purchase ? [purchase] : [] };
  }

  settle(purchase) {
    this.purchase = purchase;
    return this.emit('purchasesUpdated', this.purchases());
  }
}

class AppStore extends FakeStore {
  isSignedIn = true;
  /** Lasts as long as the app's process, and so outlasts a reload of the page. */
  hasReported = false;

  methods = {
    init: () => (this.hasReported ? undefined : this.replay()),
    canMakePayments: () => ({ canMakePayments: true }),
    getStorefront: () => ({ countryCode: 'DEU' }),
    load: () => {
      if (!this.isReachable) return refuse(undefined, 'Failed to load products');
      const product = {
        id: PRODUCT_ID,
        title: 'Unlock',
        price: PRICE,
        priceMicros: 4_990_000,
        currency: 'EUR',
      };
      return this.isListed
        ? { validProducts: [product], invalidProductIds: [] }
        : { validProducts: [], invalidProductIds: [PRODUCT_ID] };
    },
    loadReceipts: () => ({ receipt: { bundleIdentifier: 'app' } }),
    refreshReceipts: () => ({ receipt: { bundleIdentifier: 'app' } }),
    purchase: async () => {
      if (this.sheet === 'cancelled') return this.update('Failed', { errorCode: 6777006 });
      if (this.sheet === 'refused') return refuse(undefined, 'Purchase failed');
      return this.sheet === 'silence' ? never() : this.settle(this.sheet);
    },
    finish: () => {
      this.isFinished = true;
      return this.update('Finished', { transactionIdentifier: '1' });
    },
    restore: async () => {
      if (this.isSignedIn) return this.replay().then(() => this.emit('restoreCompleted', {}));
      await this.emit('restoreFailed', { errorCode: 0 });
      return refuse(undefined, 'Restore failed');
    },
  };

  update = (state, fields) =>
    this.emit('transactionUpdated', {
      state: `PaymentTransactionState${state}`,
      productId: PRODUCT_ID,
      transactionIdentifier: '',
      ...fields,
    });

  report(state) {
    this.hasReported = true;
    return this.update(state, { transactionIdentifier: '1' });
  }

  async replay() {
    if (this.purchase === 'bought') await this.report('Restored');
  }

  settle(purchase) {
    this.purchase = purchase;
    if (purchase === 'pending') return this.update('Deferred');
    return this.report('Purchased');
  }
}

export async function phoneWithStore(page, platform = 'android') {
  const phone = new FakePhone();
  const store = platform === 'ios' ? new AppStore(page) : new PlayStore(page);
  phone.plugins.PurchasePlugin = store.methods;
  await phone.install(page.context(), platform);
  return { phone, store };
}
