import type { Collection } from '#models/book/collection';
import type { KnownBook } from '#models/lists/already-here';
import { type ListAddition, prepareAddition } from '#models/lists/list-addition';
import type { ListChoices, ListPreview } from '#models/lists/list-preview';
import { readList } from '#models/lists/list-reader';
import type { ListedBook } from '#models/lists/row-reader';
import { expose } from '#services/platform/workers';

export interface ListJob {
  choices: ListChoices;
  collections: Collection[];
  notFinishedName: string;
}

const library: KnownBook[] = [];
let newBooks: ListedBook[] = [];

/** Reads one list. Its methods are called in this order. */
const reader = {
  addToLibrary(part: KnownBook[]): void {
    library.push(...part);
  },
  async preview(file: Blob, { choices, notFinishedName }: ListJob): Promise<ListPreview> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const { books, preview } = readList(bytes, choices, { library, notFinishedName });
    newBooks = books;
    return preview;
  },
  prepare(collections: Collection[]): ListAddition {
    return prepareAddition(newBooks, collections);
  },
};

export type ListReader = typeof reader;

expose(reader);
