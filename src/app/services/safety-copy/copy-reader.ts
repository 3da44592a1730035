import type { BackupItem } from '#models/backup/backup-schema';
import type { BookRecord } from '#models/book/book';
import { Problem } from '#models/failures/problem';
import { batches } from '#models/storage/batches';
import { type Deletion, LIST_KINDS, type ListKind } from '#models/storage/record-kinds';
import { salvageBook } from '#models/storage/salvage';
import type { OnProgress } from '#models/text/message';
import type { LibraryBuilder } from '#services/backup/library-builder';
import { type Copy, imageName, isNewer, listIn } from './safety-copy-files';

const COVERS_AT_ONCE = 8;

/** What the packs of one copy gave. */
interface PacksRead {
  isWhole: boolean;
  bookIds: string[];
  coverIds: Set<string>;
  deletions: Deletion[];
}

/** Gives a builder what can be read of safety copies, the newest first. Each adds what is lacking. */
export class CopyReader {
  /** The ids of what came from a library that had been replaced. */
  readonly replaced = { books: [] as string[], collections: [] as string[] };

  constructor(
    private readonly builder: LibraryBuilder,
    private readonly onProgress: OnProgress,
  ) {}

  /** For a copy of the library itself. Answers whether all of it could be read. */
  async add(copy: Copy): Promise<boolean> {
    const { builder } = this;
    await this.addLists(copy, LIST_KINDS);
    const { isWhole, coverIds, deletions } = await this.addPacks(copy);
    // A pack may still hold the deletion of a record that has been put back.
    const isBack = ({ kind, id }: Deletion): boolean =>
      kind === 'covers' ? coverIds.has(id) : builder.checker.has(kind, id);
    const standing = deletions.filter((deletion) => !isBack(deletion));
    await builder.add(standing.map((value) => ({ key: 'deletions', value })));
    // Version 1 named no packs, but its count shows a missing one.
    const { packs, bookCount } = copy.head ?? {};
    const hasAllBooks = packs !== undefined || bookCount === builder.checker.counts.books;
    return isWhole && hasAllBooks && builder.problems.length === 0;
  }

  /** Takes only its books and collections. Its deletions and goals are not this library's. */
  async addReplaced(copy: Copy): Promise<void> {
    const known = this.collectionIds().length;
    await this.addLists(copy, ['collections']);
    this.replaced.collections.push(...this.collectionIds().slice(known));
    this.replaced.books = this.replaced.books.concat((await this.addPacks(copy)).bookIds);
  }

  private collectionIds(): string[] {
    return [...(this.builder.checker.lists.get('collections')?.keys() ?? [])];
  }

  private addLists({ head }: Copy, kinds: ListKind[]): Promise<void> {
    return this.builder.add(
      kinds.flatMap((key) => listIn(head?.[key]).map((value) => ({ key, value }))),
    );
  }

  private async addPacks({ folder, head, packs }: Copy): Promise<PacksRead> {
    const { checker } = this.builder;
    const deletedIds = new Set(checker.deletions.map(({ id }) => id));
    const isLacking = (id: string): boolean => !checker.has('books', id) && !deletedIds.has(id);
    const hasAllPacks = Object.keys(head?.packs ?? {}).every((pack) => packs.includes(pack));
    const read: PacksRead = {
      isWhole: head !== undefined && hasAllPacks,
      bookIds: [],
      coverIds: new Set(),
      deletions: [],
    };
    for (const [index, pack] of packs.entries()) {
      this.onProgress(index / packs.length);
      const file = await folder.readPack(pack).catch(() => undefined);
      const content = file?.content;
      if (isNewer(content)) throw new Problem('errors.newerLibrary');
      const stored = listIn(content?.records);
      const salvaged = stored.flatMap(({ book, collectionIds, covers }) => {
        const found = salvageBook({ ...book, collectionIds });
        return found
          ? { ...found, covers: listIn(covers), collectionIds: found.book.collectionIds }
          : [];
      });
      const records = salvaged.filter(({ book }) => isLacking(book.id));
      await this.addBooks(records, (id) => folder.read(pack, imageName(id)));
      read.bookIds.push(...records.map(({ book }) => book.id));
      for (const { id } of records.flatMap(({ covers }) => covers)) read.coverIds.add(id);
      read.deletions.push(...listIn(content?.deletions));
      const isSound = salvaged.length === stored.length && records.every(({ isWhole }) => isWhole);
      const isCurrent = !head?.packs || head.packs[pack] === file?.revision;
      read.isWhole &&= isSound && isCurrent && Array.isArray(content?.records);
    }
    await this.builder.imagesStored;
    return read;
  }

  private async addBooks(
    records: BookRecord[],
    readImage: (coverId: string) => Promise<string>,
  ): Promise<void> {
    await this.builder.add(
      records.flatMap(({ book, collectionIds }): BackupItem[] => [
        { key: 'books', value: book },
        ...collectionIds.map((collectionId): BackupItem => ({
          key: 'bookCollections',
          value: { bookId: book.id, collectionId },
        })),
      ]),
    );
    for (const batch of batches(
      records.flatMap(({ covers }) => covers),
      COVERS_AT_ONCE,
    )) {
      const items = batch.map(async (cover): Promise<BackupItem> => ({
        key: 'covers',
        value: { ...cover, jpeg: await readImage(cover.id) },
      }));
      await this.builder.add(await Promise.all(items));
    }
  }
}
