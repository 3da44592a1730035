import type { BookFields } from '#models/book/book';
import { memoized } from '#models/text/memoized';

export type Price = NonNullable<BookFields['price']>;

/** ISO 4217, with the currencies that old books were bought in. */
export function allCurrencies(): string[] {
  return Intl.supportedValuesOf('currency');
}

function signOf(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string | undefined {
  return new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
    .formatToParts(0)
    .find(({ type }) => type === 'currency')
    ?.value.toUpperCase();
}

const localSign = memoized((currency) => signOf(currency, 'narrowSymbol'));

/** A code, or a sign that stands for one currency the world over. "kr" is neither. */
const currencyWithSign = memoized((sign): string | null => {
  const all = allCurrencies();
  const code = sign.replace(/^EUROS?$/, 'EUR').replace('US$', 'USD');
  if (all.includes(code)) return code;
  const usual = all.find((currency) => signOf(currency, 'symbol') === sign);
  if (usual) return usual;
  const [local, rival] = all.filter((currency) => localSign(currency) === sign);
  return local && !rival ? local : null;
});

const decimalsOf = memoized(
  (currency) =>
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits,
);

const GROUPED = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

/** "EUR", "€" or "zł" as a code. A "$" is the usual currency's, if that is a dollar. */
export function readCurrency(typed: string, usual: string): string | null {
  const sign = typed.toUpperCase();
  return sign === localSign(usual) ? usual : currencyWithSign(sign);
}

/** The last mark is the decimal one, unless it can only part thousands: nothing costs 1.234 €. */
function readAmount(text: string, currency: string): number {
  const [, whole = '', mark, fraction] = /^(.*?)(?:([.,])(\d+))?$/.exec(text) ?? [];
  const isDecimal = decimalsOf(currency) === 3 && mark && !whole.includes(mark);
  if (GROUPED.test(text) && !isDecimal) return Number(text.replace(/\D/g, ''));
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark ?? ''));
  return isWhole ? Number(`${whole.replace(/\D/g, '')}.${fraction ?? 0}`) : NaN;
}

/** Reads `12,50`, `€12.50` or `1.200 SEK`. With no sign it is in the usual currency. Null if it is no price. */
export function parsePrice(typed: string, usual: string): Price | null {
  const text = typed
    .normalize('NFKC')
    .replace(/(?<=\d)[.,][-–—]+/, '')
    .trim();
  const [, before = '', digits, after = ''] =
    /^(\D*?)\s*([.,]?\d(?:[\d., '’]*\d)?)\s*(\D*)$/.exec(text) ?? [];
  if (!digits) return null;
  const signs = [before, after]
    .map((sign) => sign.toUpperCase().replace(/\.$/, ''))
    .filter(Boolean);
  // Of "$12 CAD", the code says more.
  const sign = signs.find((one) => /^[A-Z]{3}$/.test(one)) ?? signs.join(' ');
  const currency = sign ? readCurrency(sign, usual) : usual;
  if (!currency || /[-−–]/.test(text)) return null;
  const amount = readAmount(digits, currency);
  return Number.isFinite(amount) ? { amount, currency } : null;
}

const priceFormat = memoized((key) => {
  const [locale, currency] = key.split(' ');
  return new Intl.NumberFormat(locale, { style: 'currency', currency });
});

export function priceText({ amount, currency }: Price, locale: string): string {
  return priceFormat(`${locale} ${currency}`).format(amount);
}

const amountFormat = memoized((key) => {
  const [locale, currency = ''] = key.split(' ');
  return new Intl.NumberFormat(locale, {
    useGrouping: false,
    numberingSystem: 'latn',
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: 4,
  });
});

/** Without a sign or groups, so that it can be edited and read back. */
export function amountText({ amount, currency }: Price, locale: string): string {
  return amountFormat(`${locale} ${currency}`).format(amount);
}

const REGION_CURRENCIES: Record<string, string> = {
  AR: 'ARS',
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CL: 'CLP',
  CO: 'COP',
  GB: 'GBP',
  IN: 'INR',
  JP: 'JPY',
  MX: 'MXN',
  NZ: 'NZD',
  PE: 'PEN',
  US: 'USD',
  ZA: 'ZAR',
};

/** What the form offers before any price was entered. The platform knows no region's currency. */
export function likelyCurrency(locale: string): string {
  return REGION_CURRENCIES[new Intl.Locale(locale).maximize().region ?? ''] ?? 'EUR';
}
