import type { KnownBook } from '../../models/lists/already-here';
import type { ListChoices, ListPreview } from '../../models/lists/list-preview';
import { readList } from '../../models/lists/list-reader';
import { batches } from '../../models/storage/batches';
import { describeFailure, type Message } from '../../models/text/problem';

export interface ListJob {
  file: Blob;
  choices: ListChoices;
  notFinishedName: string;
}

export interface ReadList {
  preview: ListPreview;
  /** The new books as JSON arrays. As objects, their arrival would freeze the screen. */
  pieces: string[];
  /** How many books the library had. */
  comparedWith: number;
}

export type ListAnswer = ReadList | { problem: Message };

const BOOKS_PER_PIECE = 250;
const library: KnownBook[] = [];

async function answer({ file, choices, notFinishedName }: ListJob): Promise<ListAnswer> {
  try {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const { books, preview } = readList(bytes, choices, { library, notFinishedName });
    const pieces = [...batches(books, BOOKS_PER_PIECE)].map((piece) => JSON.stringify(piece));
    return { preview, pieces, comparedWith: library.length };
  } catch (error) {
    const { key, params } = describeFailure(error);
    return { problem: { key, params } };
  }
}

// The library comes in parts, and then the job.
addEventListener('message', ({ data }: MessageEvent<KnownBook[] | ListJob>) => {
  if (Array.isArray(data)) library.push(...data);
  else void answer(data).then((result) => postMessage(result));
});
