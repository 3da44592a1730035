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
  private readonly inFlight = new Set<() => void>();
  private isPausing = false;

  constructor(private readonly mostInFlight = Infinity) {}

  /** Sends the request in its turn. Unsubscribing gives up its place, or the request. */
  send<T>(request: Observable<T>, urgency: Urgency): Observable<T> {
    return new Observable((subscriber) => {
      const start = (): void => {
        this.waiting[urgency].delete(start);
        this.inFlight.add(start);
        request.subscribe(subscriber);
      };
      this.waiting[urgency].add(start);
      this.startNext();
      return () => {
        this.waiting[urgency].delete(start);
        if (this.inFlight.delete(start)) this.startNext();
      };
    });
  }

  private startNext(): void {
    const [start] = [...this.waiting.awaited, ...this.waiting.background];
    if (!start || this.isPausing || this.inFlight.size >= this.mostInFlight) return;
    this.isPausing = true;
    setTimeout(() => this.endPause(), PAUSE_MS);
    start();
  }

  private endPause(): void {
    this.isPausing = false;
    this.startNext();
  }
}
