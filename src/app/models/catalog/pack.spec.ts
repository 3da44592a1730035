import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyBooks } from '../../../../e2e/support/arbitraries';
import { toCatalogEntry } from './catalog-entry';
import { entriesIn, toPack } from './pack';

it('gives back the entries that were packed', () => {
  fc.assert(
    fc.property(anyBooks, (books) => {
      const entries = books.map((book, at) => toCatalogEntry(book, [`c${at % 3}`], at));
      const unpacked = entriesIn(structuredClone(toPack(0, 0, entries)));
      expect(unpacked.sort((a, b) => a.revision - b.revision)).toStrictEqual(entries);
    }),
  );
});
