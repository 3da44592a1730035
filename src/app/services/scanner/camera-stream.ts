import { Observable } from 'rxjs';

type CameraFault = 'denied' | 'missing' | 'busy';

export class CameraFailure extends Error {
  constructor(readonly fault: CameraFault) {
    super(fault);
  }
}

const FAULT_BY_ERROR: Partial<Record<string, CameraFault>> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** Sharp enough for a barcode that is held beyond the lens's nearest focus. */
const REAR_CAMERA = { facingMode: 'environment', width: 1920, height: 1080 };

function stop(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function requestStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
  } catch (error) {
    throw new CameraFailure(FAULT_BY_ERROR[(error as Error).name] ?? 'missing');
  }
}

/** The camera runs for as long as this is subscribed to. Fails with a `CameraFailure`. */
export const cameraStream$ = new Observable<MediaStream>((subscriber) => {
  requestStream().then(
    (stream) => {
      // This runs at once if the reader has left while the camera was starting.
      subscriber.add(() => stop(stream));
      const onTaken = (): void => subscriber.error(new CameraFailure('busy'));
      stream.getVideoTracks()[0]?.addEventListener('ended', onTaken);
      subscriber.next(stream);
    },
    (failure: unknown) => subscriber.error(failure),
  );
});
