import { count, type Observable, takeWhile, timer } from 'rxjs';

/** Short enough that a tap, a key or a frame is not kept waiting. */
const SLICE_MS = 6;

/** Does a small part of some work, and answers whether any is left. */
type Step = () => boolean;

function runSlice(step: Step): boolean {
  const end = performance.now() + SLICE_MS;
  while (step()) if (performance.now() >= end) return true;
  return false;
}

/** Spreads work between the frames, and emits once when it is done. */
export function inSlices(step: Step, waitMs = 0): Observable<unknown> {
  return timer(waitMs, 0).pipe(
    takeWhile(() => runSlice(step)),
    count(),
  );
}
