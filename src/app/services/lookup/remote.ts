import { HttpClient } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { type Observable, switchMap, timeout } from 'rxjs';
import { RequestQueue, type Urgency } from './request-queue';

const TIMEOUT_MS = 10_000;
const ANONYMOUS = { credentials: 'omit', referrerPolicy: 'no-referrer' } as const;

/** Calls to other hosts: paced, with no cookies, referrer or retry, and ended within 10 s. */
@Injectable({ providedIn: 'root' })
export class Remote {
  private readonly http = inject(HttpClient);
  private readonly queueByHost = new Map<string, RequestQueue>();

  json(url: string, urgency: Urgency = 'awaited'): Observable<unknown> {
    return this.paced(url, urgency, this.http.get<unknown>(url, ANONYMOUS));
  }

  file(url: string, urgency: Urgency = 'awaited'): Observable<Blob> {
    return this.paced(url, urgency, this.http.get(url, { ...ANONYMOUS, responseType: 'blob' }));
  }

  private paced<T>(url: string, urgency: Urgency, request: Observable<T>): Observable<T> {
    const { host } = new URL(url);
    const queue = this.queueByHost.get(host) ?? new RequestQueue();
    this.queueByHost.set(host, queue);
    const turn = queue.turn(urgency);
    // A reader's ten seconds include the wait. Background work may stand in line for longer.
    return urgency === 'awaited'
      ? turn.pipe(
          switchMap(() => request),
          timeout(TIMEOUT_MS),
        )
      : turn.pipe(switchMap(() => request.pipe(timeout(TIMEOUT_MS))));
  }
}
