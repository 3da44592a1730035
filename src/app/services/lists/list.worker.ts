import type { Collection } from '../../models/book/collection';
import type { KnownBook } from '../../models/lists/already-here';
import { type ListAddition, prepareAddition } from '../../models/lists/list-addition';
import type { ListChoices, ListPreview } from '../../models/lists/list-preview';
import { readList } from '../../models/lists/list-reader';
import { describeFailure, type Message } from '../../models/text/problem';

export interface ListJob {
  file: Blob;
  choices: ListChoices;
  collections: Collection[];
  notFinishedName: string;
}

/** The books are checked while the reader looks at the preview. */
export type ListAnswer =
  { preview: ListPreview } | { addition: ListAddition } | { problem: Message };

const library: KnownBook[] = [];
const answer = (message: ListAnswer, transfer: Transferable[] = []): void =>
  postMessage(message, { transfer });

async function read({ file, choices, collections, notFinishedName }: ListJob): Promise<void> {
  try {
    const bytes = new Uint8Array(await file.arrayBuffer());
    const { books, preview } = readList(bytes, choices, { library, notFinishedName });
    answer({ preview });
    const addition = prepareAddition(books, collections);
    answer({ addition }, addition.pieces);
  } catch (error) {
    const { key, params } = describeFailure(error);
    answer({ problem: { key, params } });
  }
}

// The library comes in parts, and then the job.
addEventListener('message', ({ data }: MessageEvent<KnownBook[] | ListJob>) => {
  if (Array.isArray(data)) library.push(...data);
  else void read(data);
});
