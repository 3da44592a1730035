import { HttpClient } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { defer, type Observable, timeout } from 'rxjs';
import { nativeText } from './native-http';
import { RequestQueue, type Urgency } from './request-queue';

const TIMEOUT_MS = 10_000;
const ANONYMOUS = { credentials: 'omit', referrerPolicy: 'no-referrer' } as const;

/** Calls to other hosts: paced, with no cookies, referrer or retry, and ended within 10 s. */
@Injectable({ providedIn: 'root' })
export class Remote {
  private readonly http = inject(HttpClient);
  /** Crossref allows one request in flight. */
  private readonly queueByHost = new Map([['api.crossref.org', new RequestQueue(1)]]);

  json(url: string, urgency: Urgency = 'awaited'): Observable<unknown> {
    return this.paced(url, urgency, this.http.get<unknown>(url, ANONYMOUS));
  }

  file(url: string, urgency: Urgency = 'awaited'): Observable<Blob> {
    return this.paced(url, urgency, this.http.get(url, { ...ANONYMOUS, responseType: 'blob' }));
  }

  /** For the national libraries alone, which may not let a web page read their replies. */
  catalogue(url: string, urgency: Urgency = 'awaited'): Observable<string> {
    const request = Capacitor.isNativePlatform()
      ? defer(() => nativeText(url, TIMEOUT_MS))
      : this.http.get(url, { ...ANONYMOUS, responseType: 'text' });
    return this.paced(url, urgency, request);
  }

  private paced<T>(url: string, urgency: Urgency, request: Observable<T>): Observable<T> {
    const { host } = new URL(url);
    const queue = this.queueByHost.get(host) ?? new RequestQueue();
    this.queueByHost.set(host, queue);
    // A reader's ten seconds include the wait. Background work may stand in line for longer.
    return urgency === 'awaited'
      ? queue.send(request, urgency).pipe(timeout(TIMEOUT_MS))
      : queue.send(request.pipe(timeout(TIMEOUT_MS)), urgency);
  }
}
