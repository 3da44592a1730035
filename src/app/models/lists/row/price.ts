import { BOOK_LIMITS } from '#models/book/book';
import { parsePrice, type Price, readCurrency } from '#models/loans/price';
import type { RowCells } from './row-cells';

/** Our own export parts no thousands, so its 1.234 is not twelve hundred. */
const PLAIN_AMOUNT = /^\d+([.,]\d+)?$/;

export function readPrice(row: RowCells): Price | null {
  if (row.all('price').length === 0) return null;
  const { isOwnExport } = row.sheet;
  const usual = row.styles.currency.code;
  const named = row.value('currency', (text) =>
    /^[A-Z]{3}$/.test(text) ? text : (readCurrency(text, usual) ?? undefined),
  );
  // An amount in an unknown currency must not pass for one in the usual.
  if (!named && row.all('currency').length > 0) return null;
  const currency = named ?? usual;
  return row.value('price', (text) => {
    const price =
      isOwnExport && PLAIN_AMOUNT.test(text)
        ? { amount: Number(text.replace(',', '.')), currency }
        : parsePrice(text, currency);
    if (!price || price.amount > BOOK_LIMITS.price) return undefined;
    // Other apps write 0 for a price that was never entered.
    return price.amount === 0 && !isOwnExport ? null : price;
  });
}
