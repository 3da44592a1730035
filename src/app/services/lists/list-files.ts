import { asyncScheduler, Observable, scheduled } from 'rxjs';
import type { Collection } from '../../models/book/collection';
import type { CatalogEntry } from '../../models/catalog/catalog-entry';
import type { ListAddition } from '../../models/lists/list-addition';
import { checkListFile, decode, START_BYTES } from '../../models/lists/list-file';
import type { ListPreview } from '../../models/lists/list-preview';
import { hasTitleColumn } from '../../models/lists/table';
import { batches } from '../../models/storage/batches';
import { Problem } from '../../models/text/problem';
import type { ListAnswer, ListJob } from './list.worker';

export interface ReadList {
  preview: ListPreview;
  /** Null if the reading was ended early. */
  addition: Promise<ListAddition | null>;
  /** The library that the list was compared with. */
  basis: { bookCount: number; collections: Collection[] };
}

const BOOKS_PER_MESSAGE = 4000;

async function bytesOf(file: Blob): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return new Uint8Array(await file.arrayBuffer());
  } catch {
    throw new Problem('backup.unreadable');
  }
}

/** For a file that was taken for a backup. */
export async function isList(file: Blob): Promise<boolean> {
  const start = decode(await bytesOf(file.slice(0, START_BYTES)));
  return !/^\s*[[{]/.test(start) && hasTitleColumn(start);
}

/** Gives a copy, since the reader may change the file, or a phone withdraw it, during the preview. */
export async function openList(file: Blob): Promise<Blob> {
  checkListFile(await bytesOf(file.slice(0, START_BYTES)), file.size);
  return new Blob([await bytesOf(file)]);
}

/** Reads in a worker of its own, which unsubscribing ends. */
export function readInWorker(job: ListJob, library: readonly CatalogEntry[]): Observable<ReadList> {
  return new Observable((subscriber) => {
    const worker = new Worker(new URL('./list.worker', import.meta.url), { type: 'module' });
    subscriber.add(() => worker.terminate());
    let settle: (addition: ListAddition | null) => void;
    const addition = new Promise<ListAddition | null>((resolve) => (settle = resolve));
    subscriber.add(() => settle(null));
    worker.onerror = (): void => subscriber.error(new Problem('errors.notLoaded'));
    worker.onmessage = ({ data }: MessageEvent<ListAnswer>): void => {
      if ('problem' in data) {
        subscriber.error(new Problem(data.problem.key, data.problem.params));
      } else if ('preview' in data) {
        const basis = { bookCount: library.length, collections: job.collections };
        subscriber.next({ preview: data.preview, addition, basis });
      } else {
        settle(data.addition);
        subscriber.complete();
      }
    };
    return scheduled(batches(library, BOOKS_PER_MESSAGE), asyncScheduler).subscribe({
      next: (part) =>
        worker.postMessage(
          part.map(({ title, authors, isbn13, searchText }) => ({
            title,
            authors,
            isbn13,
            searchText,
          })),
        ),
      complete: () => worker.postMessage(job),
    });
  });
}
