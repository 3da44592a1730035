import { transfer, wrap } from 'comlink';
import { defer, finalize, fromEvent, map, merge, type Observable, repeat, switchMap } from 'rxjs';
import type { Decoder } from './decoder.worker';

/** With the decoding, long enough for the camera to deliver another frame. */
const PAUSE_MS = 25;

/** The part that `object-fit: cover` shows, so that no book is read that the reader cannot see. */
function visiblePart(video: HTMLVideoElement): Promise<ImageBitmap> {
  const { videoWidth, videoHeight, clientWidth, clientHeight } = video;
  const scale = Math.min(videoWidth / clientWidth, videoHeight / clientHeight);
  const [width, height] = [clientWidth * scale, clientHeight * scale];
  return createImageBitmap(
    video,
    (videoWidth - width) / 2,
    (videoHeight - height) / 2,
    width,
    height,
  );
}

/** The codes in frame after frame of a video. Fails if the decoder cannot be loaded. */
export function readFrames(video: HTMLVideoElement): Observable<string[]> {
  return defer(() => {
    const worker = new Worker(new URL('./decoder.worker', import.meta.url), { type: 'module' });
    const decoder = wrap<Decoder>(worker);
    const readFrame = async (): Promise<string[]> => {
      // There is none while the video starts, or turns with the phone.
      const frame = await visiblePart(video).catch(() => null);
      return frame ? decoder.read(transfer(frame, [frame])) : [];
    };
    const failures = fromEvent(worker, 'error').pipe(
      map((cause) => {
        throw new Error('The decoder failed.', { cause });
      }),
    );
    const frames = defer(readFrame).pipe(repeat({ delay: PAUSE_MS }));
    return merge(failures, defer(() => decoder.load()).pipe(switchMap(() => frames))).pipe(
      finalize(() => worker.terminate()),
    );
  });
}
