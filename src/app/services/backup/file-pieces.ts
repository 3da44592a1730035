import { Problem } from '#models/failures/problem';
import { bytesOf } from '#services/platform/file-bytes';

const PIECE_BYTES = 2 * 2 ** 20;

/** A file that is read once, from its start to its end, and never held whole. */
export interface FilePieces {
  /** Null at the end. */
  next: () => Promise<Uint8Array<ArrayBuffer> | null>;
  close: () => void;
}

function slicesOf(file: Blob): FilePieces {
  let end = 0;
  return {
    next: async () => (end < file.size ? bytesOf(file.slice(end, (end += PIECE_BYTES))) : null),
    close: () => undefined,
  };
}

function streamOf(file: Blob): FilePieces {
  const reader = file.stream().getReader();
  const read = (): Promise<ReadableStreamReadResult<Uint8Array>> =>
    reader.read().catch(() => Promise.reject(new Problem('backup.unreadable')));
  return {
    // A stream's own chunks can be small, and each piece costs a transaction.
    async next() {
      const chunks: Uint8Array[] = [];
      let size = 0;
      while (size < PIECE_BYTES) {
        const { value } = await read();
        if (!value) break;
        chunks.push(value);
        size += value.length;
      }
      const piece = new Uint8Array(size);
      for (const chunk of chunks.reverse()) piece.set(chunk, (size -= chunk.length));
      return piece.length > 0 ? piece : null;
    },
    close: () => void reader.cancel().catch(() => undefined),
  };
}

/**
 * On Android a file from a cloud drive may open only once, and only straight after it was chosen.
 * WebKit has a copy of the file, and its stream would read ahead without a limit.
 */
export function openFile(file: Blob): FilePieces {
  return navigator.vendor?.startsWith('Apple') ? slicesOf(file) : streamOf(file);
}
