import { Observable } from 'rxjs';

/** What the reader is waiting for goes ahead of background work. */
export type Urgency = 'awaited' | 'background';

/** The sources ask for about one request a second. */
const PAUSE_MS = 1000;

/** Paces the requests to one host. */
export class RequestQueue {
  private readonly waiting: Record<Urgency, Set<() => void>> = {
    awaited: new Set(),
    background: new Set(),
  };
  private isPausing = false;

  /** Emits when the request may go out. Unsubscribing gives up its place. */
  turn(urgency: Urgency): Observable<void> {
    return new Observable((subscriber) => {
      const start = (): void => {
        subscriber.next();
        subscriber.complete();
      };
      this.waiting[urgency].add(start);
      if (!this.isPausing) this.startNext();
      return () => this.waiting[urgency].delete(start);
    });
  }

  private startNext(): void {
    const [start] = [...this.waiting.awaited, ...this.waiting.background];
    this.isPausing = start !== undefined;
    if (!start) return;
    setTimeout(() => this.startNext(), PAUSE_MS);
    start();
  }
}
