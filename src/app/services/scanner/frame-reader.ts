import { type Remote, transfer } from 'comlink';
import { defer, from, type Observable, repeat, switchMap } from 'rxjs';
import { withWorker } from '#services/platform/workers';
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
  return withWorker(
    () => new Worker(new URL('./decoder.worker', import.meta.url), { type: 'module' }),
    (decoder: Remote<Decoder>) => {
      const readFrame = async (): Promise<string[]> => {
        // There is none while the video starts, or turns with the phone.
        const frame = await visiblePart(video).catch(() => null);
        return frame ? decoder.read(transfer(frame, [frame])) : [];
      };
      const frames = defer(readFrame).pipe(repeat({ delay: PAUSE_MS }));
      return from(decoder.load()).pipe(switchMap(() => frames));
    },
  );
}
