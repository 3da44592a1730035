import { readCurrency } from '#models/loans/price';

/** "Price (EUR)", "Preis in €". */
export function currencyInName(name: string, usual: string): string | null {
  const signs = name.match(/\p{Sc}|(?<=\()[^)]+|(?<= )(?:\p{Lu}{3}|[Ee]uros?)$/gu) ?? [];
  return signs.map((sign) => readCurrency(sign, usual)).find(Boolean) ?? null;
}

/** An amount above nothing, with no sign or code. */
export function isBareAmount(text: string): boolean {
  return /[1-9]/.test(text) && !/[\p{L}\p{Sc}]/u.test(text);
}
