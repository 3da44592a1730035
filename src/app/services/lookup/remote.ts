import { HttpClient } from '@angular/common/http';
import { inject, Injectable } from '@angular/core';
import { type Observable, timeout } from 'rxjs';

const TIMEOUT_MS = 10_000;
const ANONYMOUS = { credentials: 'omit', referrerPolicy: 'no-referrer' } as const;

/** Calls to other hosts: no cookies, no referrer, no retry, and an end within ten seconds. */
@Injectable({ providedIn: 'root' })
export class Remote {
  private readonly http = inject(HttpClient);

  json(url: string): Observable<unknown> {
    return this.http.get<unknown>(url, ANONYMOUS).pipe(timeout(TIMEOUT_MS));
  }

  file(url: string): Observable<Blob> {
    return this.http.get(url, { ...ANONYMOUS, responseType: 'blob' }).pipe(timeout(TIMEOUT_MS));
  }
}
