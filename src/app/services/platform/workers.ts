import { type Remote, type TransferHandler, transferHandlers, wrap } from 'comlink';
import { Observable } from 'rxjs';
import { describeFailure, Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';

/** A worker takes it from here, so that both ends pass errors in the same way. */
export { expose } from 'comlink';

type ErrorHandler = TransferHandler<{ value: unknown }, Message>;

// Comlink passes on only an error's message, and a Problem needs its values too.
transferHandlers.set('throw', {
  ...(transferHandlers.get('throw') as ErrorHandler),
  serialize({ value }) {
    const { key, params } = describeFailure(value);
    return [{ key, params }, []];
  },
  deserialize({ key, params }) {
    throw new Problem(key, params);
  },
} satisfies ErrorHandler);

/** Runs a worker for as long as `work` lasts. Fails if the worker's code cannot be loaded. */
export function withWorker<Api, T>(
  start: () => Worker,
  work: (api: Remote<Api>) => Observable<T>,
): Observable<T> {
  return new Observable((subscriber) => {
    const worker = start();
    worker.onerror = (): void => subscriber.error(new Problem('errors.notLoaded'));
    subscriber.add(() => worker.terminate());
    return work(wrap<Api>(worker)).subscribe(subscriber);
  });
}
