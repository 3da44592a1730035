import { HttpErrorResponse } from '@angular/common/http';
import { TimeoutError } from 'rxjs';
import { Problem } from '#models/failures/problem';
import type { Message } from '#models/text/message';

function failureKey(error: unknown): string {
  if (isTimeout(error)) return 'lookup.timedOut';
  if (!(error instanceof HttpErrorResponse) || error.status === 200) return 'lookup.malformed';
  return error.status === 429 ? 'lookup.busy' : 'lookup.unreachable';
}

/** For a call to a remote source, or the reading of its reply. */
export function describeSourceFailure(error: unknown, source: string): Message {
  if (error instanceof Problem && error.key === 'errors.notLoaded') return { key: error.key };
  return { key: failureKey(error), params: { source } };
}

export function gotNoAnswer(error: unknown): boolean {
  return error instanceof HttpErrorResponse && error.status === 0;
}

export function isTimeout(error: unknown): boolean {
  return error instanceof TimeoutError;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof HttpErrorResponse && error.status === 404;
}
