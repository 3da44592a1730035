import type { Collection } from '#models/book/collection';
import { encodingOf, START_BYTES } from '#models/lists/file/list-file';
import { type ListAddition, prepareAddition } from '#models/lists/list-addition';
import type { ListChoices, ListPreview } from '#models/lists/list-preview';
import { type KnownBook, readList } from '#models/lists/list-reader';
import type { ListedBook } from '#models/lists/row-reader';
import { expose } from '#services/platform/workers';

export interface ListJob {
  choices: ListChoices;
  collections: Collection[];
}

/** Only workers have it, so the page's types lack it. It follows a byte-order mark. */
declare const FileReaderSync: new () => { readAsText(file: Blob, encoding: string): string };

const library: KnownBook[] = [];
let newBooks: ListedBook[] = [];

/** Reads one list. Its methods are called in this order. */
const reader = {
  addToLibrary(part: KnownBook[]): void {
    library.push(...part);
  },
  async preview(file: Blob, { choices }: ListJob): Promise<ListPreview> {
    const encoding = choices.encoding ?? encodingOf(await file.slice(0, START_BYTES).text());
    const text = new FileReaderSync().readAsText(file, encoding);
    const { books, preview } = readList(text, { ...choices, encoding }, library);
    newBooks = books;
    return preview;
  },
  prepare(collections: Collection[]): ListAddition {
    return prepareAddition(newBooks, collections);
  },
};

export type ListReader = typeof reader;

expose(reader);
