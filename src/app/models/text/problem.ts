/** A translation key with its values. A value that is itself a message is translated first. */
export interface Message {
  key: string;
  params?: Record<string, string | number | Message>;
}

/** A failure whose cause the reader can be told. */
export class Problem extends Error implements Message {
  constructor(
    readonly key: string,
    readonly params?: Message['params'],
  ) {
    super(key);
  }
}

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // A blob that found no room fails only when it is read.
  if (error.name === 'NotReadableError') return true;
  // An aborted transaction carries the reason one level down.
  return error.name === 'QuotaExceededError' || ('inner' in error && isStorageFull(error.inner));
}

/** For work on stored data, where any failure that is not a Problem comes from the storage. */
export function describeFailure(error: unknown): Message {
  if (error instanceof Problem) return error;
  return { key: isStorageFull(error) ? 'errors.storageFull' : 'errors.database' };
}
