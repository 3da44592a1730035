import type { Book } from '#models/book/book';

export type Holding = Pick<Book, 'owned' | 'wishlist'>;

/** What may be said of a book in the library: that it is this one, another edition, or a doubt. */
const CLAIMS = {
  copy: { owned: 'copies.owned', wished: 'copies.wished', neither: 'copies.unowned' },
  otherEdition: {
    owned: 'copies.otherOwned',
    wished: 'copies.otherWished',
    neither: 'copies.otherUnowned',
  },
  doubt: {
    owned: 'copies.perhapsInLibrary',
    wished: 'copies.perhapsWished',
    neither: 'copies.perhapsInLibrary',
  },
};

export type Evidence = keyof typeof CLAIMS;

/** The key of its text. */
export function claimAbout({ owned, wishlist }: Holding, evidence: Evidence): string {
  return CLAIMS[evidence][owned ? 'owned' : wishlist ? 'wished' : 'neither'];
}
