import type { Sheet } from '../columns/sheet';
import type { ListChoices, ListPreview } from '../list-preview';
import type { ReadRow } from '../row-reader';

/** Fills in owned and wishlist, from the rows where they say, else from the reader's answers. */
export function settlePossession(
  sheet: Sheet,
  rows: ReadRow[],
  choices: ListChoices,
): Pick<ListPreview, 'areOwned' | 'isToReadWished'> {
  const said = rows.map(({ possession }) => possession);
  // That a borrowed book is not owned says nothing about the others.
  const others = said.filter(({ isBorrowed }) => !isBorrowed);
  const isOwnedOpen = sheet.app.leavesOwnedOpen
    ? others.some(({ owned }) => owned === null)
    : others.every(({ owned }) => owned === null);
  // A file that marks its wishes means something else by "to read".
  const marksWishes = sheet.roles.includes('wishlist') || said.some(({ wishlist }) => wishlist);
  const isWishOpen =
    !marksWishes &&
    said.some(({ isToRead, owned, wishlist }) => isToRead && !owned && wishlist === null);
  const areOwned = isOwnedOpen ? (choices.areOwned ?? !said.some(({ owned }) => owned)) : null;
  const isToReadWished = isWishOpen ? (choices.isToReadWished ?? true) : null;
  for (const { book, possession } of rows) {
    const { owned, wishlist, isToRead, isBorrowed } = possession;
    book.fields.wishlist = wishlist ?? (isToRead && !owned && isToReadWished === true);
    book.fields.owned = !isBorrowed && (owned ?? (areOwned === true && !book.fields.wishlist));
  }
  return { areOwned, isToReadWished };
}
