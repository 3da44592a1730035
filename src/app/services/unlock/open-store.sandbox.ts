import { PRODUCT_ID } from '#models/unlock/entitlement';
import type { Grant, Store, StoreOutcome } from '#models/unlock/store';

const BOUGHT = 'sandbox-purchase';

/** Stands in for the store in `npm run sandbox`. Its texts are here, so no other build has them. */
class SandboxStore implements Store {
  readonly warning = {
    de: 'Test-Store: Der Kauf kostet nichts und gilt nur in diesem Browser.',
    en: 'Test store: buying costs nothing, and counts only in this browser.',
    es: 'Tienda de prueba: la compra no cuesta nada y solo vale en este navegador.',
    fr: 'Boutique de test : l’achat ne coûte rien et ne vaut que dans ce navigateur.',
  };

  constructor(private readonly grant: Grant) {}

  price(): Promise<string> {
    return Promise.resolve('0 €');
  }

  async owned(productId: string): Promise<boolean> {
    const isOwned = localStorage.getItem(BOUGHT) === productId;
    if (isOwned) await this.grant();
    return isOwned;
  }

  async buy(): Promise<StoreOutcome> {
    localStorage.setItem(BOUGHT, PRODUCT_ID);
    await this.grant();
    return 'bought';
  }

  async restore(): Promise<StoreOutcome> {
    return (await this.owned(PRODUCT_ID)) ? 'restored' : 'nothingToRestore';
  }
}

export function openStore(grant: Grant): Promise<Store> {
  return Promise.resolve(new SandboxStore(grant));
}
