import type { Message } from '#models/text/message';

/** A failure whose cause the reader can be told. */
export class Problem extends Error implements Message {
  constructor(
    readonly key: string,
    readonly params?: Message['params'],
  ) {
    super(key);
  }
}

/** For a part of the app's code that is loaded when it is needed. */
export function loaded<Module>(loading: Promise<Module>): Promise<Module> {
  return loading.catch(() => Promise.reject(new Problem('errors.notLoaded')));
}

/** Whether the library changed under work that needs it to hold still. */
export function isOutdated(error: unknown): boolean {
  return error instanceof Problem && error.key === 'backup.changedMeanwhile';
}

export function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  // An aborted transaction carries the reason one level down.
  return error.name === 'QuotaExceededError' || ('inner' in error && isStorageFull(error.inner));
}

/** What IndexedDB and Dexie throw when a connection has broken. */
const CONNECTION_ERRORS = /^(Unknown|InvalidState|Abort|Timeout|DatabaseClosed|OpenFailed)Error$/;

/** A failure that is no Problem is logged, since its message cannot name the cause. */
export function describeFailure(error: unknown): Message {
  if (error instanceof Problem) return error;
  if (isStorageFull(error)) return { key: 'errors.storageFull' };
  console.error(error);
  const isConnection = error instanceof Error && CONNECTION_ERRORS.test(error.name);
  return { key: isConnection ? 'errors.database' : 'errors.unexpected' };
}
