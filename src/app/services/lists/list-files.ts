import type { Remote } from 'comlink';
import { defer, type Observable } from 'rxjs';
import type { Collection } from '#models/book/collection';
import type { CatalogEntry } from '#models/catalog/catalog-entry';
import { checkListFile, isTooLarge, START_BYTES } from '#models/lists/file/list-file';
import { hasTitleColumn } from '#models/lists/file/table';
import type { ListAddition } from '#models/lists/list-addition';
import type { ListPreview } from '#models/lists/list-preview';
import type { KnownBook } from '#models/lists/row/already-here';
import { batches } from '#models/storage/batches';
import { bytesOf } from '#services/platform/file-bytes';
import { withWorker } from '#services/platform/workers';
import type { ListJob, ListReader } from './list.worker';

export interface ReadList {
  preview: ListPreview;
  addition: ListAddition;
  /** The library that the list was compared with. */
  basis: { bookCount: number; collections: Collection[] };
}

const BOOKS_PER_MESSAGE = 4000;

/** For a file that was taken for a backup. */
export async function isList(file: Blob): Promise<boolean> {
  const start = new TextDecoder().decode(await bytesOf(file.slice(0, START_BYTES)));
  return !/^\s*[[{]/.test(start) && hasTitleColumn(start);
}

/** Reads the file once and at once, which is all that a cloud drive may allow. Gives a copy. */
export async function openList(file: Blob): Promise<Blob> {
  const bytes = await bytesOf(isTooLarge(file.size) ? file.slice(0, START_BYTES) : file);
  checkListFile(bytes.subarray(0, START_BYTES), file.size);
  return new Blob([bytes]);
}

function toKnownBook({
  title,
  subtitle,
  authors,
  isbn13,
  series,
  format,
}: CatalogEntry): KnownBook {
  return { title, subtitle, authors, isbn13, series, format };
}

/** Reads in a worker of its own, which starts while the file opens. Unsubscribing ends it. */
export function readInWorker(
  file: Promise<Blob>,
  job: ListJob,
  library: readonly CatalogEntry[],
): Observable<ReadList> {
  const basis = { bookCount: library.length, collections: job.collections };
  return withWorker(
    () => new Worker(new URL('./list.worker', import.meta.url), { type: 'module' }),
    (reader: Remote<ListReader>) =>
      defer(async () => {
        for (const part of batches(library, BOOKS_PER_MESSAGE)) {
          await reader.addToLibrary(part.map(toKnownBook));
        }
        const preview = await reader.preview(await file, job);
        return { preview, addition: await reader.prepare(job.collections), basis };
      }),
  );
}
