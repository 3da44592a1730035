import { computed, Injectable, signal } from '@angular/core';
import { Haptics, ImpactStyle } from '@capacitor/haptics';
import {
  catchError,
  combineLatest,
  defer,
  distinctUntilChanged,
  EMPTY,
  filter,
  finalize,
  fromEvent,
  map,
  merge,
  mergeMap,
  type Observable,
  startWith,
  Subject,
  switchMap,
  tap,
} from 'rxjs';
import { type Lens, lensAfter } from '#models/scanner/lenses';
import { Sightings } from '#models/scanner/sightings';
import { appEvents } from '#services/platform/app-events';
import { remembered } from '#services/settings/remembered';
import { CameraFailure, runCamera } from './camera-stream';
import { readFrames } from './frame-reader';

type ScannerState = 'starting' | 'live' | 'broken' | CameraFailure['fault'];

const isVisible$ = fromEvent(document, 'visibilitychange').pipe(
  startWith(null),
  map(() => !document.hidden),
);

/** False when the app is paused, and true when it is resumed. */
const appActivity$ = merge(
  appEvents('pause').pipe(map(() => false)),
  appEvents('resume').pipe(map(() => true)),
);

/** A browser's permission changes while the page stays in front. Not every web view can tell. */
const permissionChanges$ = defer(() => navigator.permissions.query({ name: 'camera' })).pipe(
  switchMap((status) => fromEvent(status, 'change')),
  catchError(() => EMPTY),
);

/** Runs the camera and the decoder for one viewfinder, while the app is in front. */
@Injectable()
export class Scanner {
  private readonly track = signal<MediaStreamTrack | undefined>(undefined);
  private readonly lenses = signal<Lens[]>([]);
  private readonly lensLabel = remembered<string>('lens', '');
  private readonly retries = new Subject<void>();

  readonly state = signal<ScannerState>('starting');
  readonly isOnOtherCode = signal(false);
  readonly isTorchOn = signal(false);
  readonly hasOtherLens = computed(() => this.lenses().length > 1);
  readonly hasTorch = computed(() => {
    const capabilities: MediaTrackCapabilities & { torch?: boolean } =
      this.track()?.getCapabilities() ?? {};
    return capabilities.torch === true;
  });

  /** Emits the ISBN of each book that is held up. The camera stops on unsubscribing. */
  scan(video: HTMLVideoElement): Observable<string> {
    // Android's permission prompt pauses the app too. Starting anew after it would ask for ever.
    const isActive$ = appActivity$.pipe(
      filter((isActive) => isActive || this.state() !== 'starting'),
      startWith(true),
    );
    const restarts$ = merge(
      this.retries,
      permissionChanges$.pipe(filter(() => this.state() === 'denied')),
    ).pipe(startWith(null));
    return combineLatest([isVisible$, isActive$]).pipe(
      map(([isVisible, isActive]) => isVisible && isActive),
      distinctUntilChanged(),
      switchMap((isInFront) =>
        isInFront ? restarts$.pipe(switchMap(() => this.run(video))) : EMPTY,
      ),
      // A browser that cannot vibrate rejects.
      tap(() => void Haptics.impact({ style: ImpactStyle.Medium }).catch(() => undefined)),
    );
  }

  retry(): void {
    this.retries.next();
  }

  switchLens(): void {
    if (this.state() !== 'live') return;
    this.lensLabel.update((label) => lensAfter(this.lenses(), label)?.label ?? label);
    this.retry();
  }

  async toggleTorch(): Promise<void> {
    const torch = !this.isTorchOn();
    await this.track()
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .then(() => this.isTorchOn.set(torch), console.warn);
  }

  private run(video: HTMLVideoElement): Observable<string> {
    const sightings = new Sightings();
    this.state.set('starting');
    return runCamera(this.lensLabel()).pipe(
      switchMap(({ stream, lenses }) => {
        this.lenses.set(lenses);
        video.srcObject = stream;
        this.track.set(stream.getVideoTracks()[0]);
        this.state.set('live');
        return readFrames(video);
      }),
      mergeMap((codes) => {
        const isbns = sightings.see(codes, performance.now());
        this.isOnOtherCode.set(sightings.isOnOtherCode);
        return isbns;
      }),
      catchError((error) => {
        if (!(error instanceof CameraFailure)) console.warn(error);
        this.state.set(error instanceof CameraFailure ? error.fault : 'broken');
        return EMPTY;
      }),
      finalize(() => {
        video.srcObject = null;
        this.track.set(undefined);
        this.isTorchOn.set(false);
        this.isOnOtherCode.set(false);
      }),
    );
  }
}
