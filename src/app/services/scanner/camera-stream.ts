import { Observable } from 'rxjs';
import { type Lens, lensNamed, rearLenses } from '#models/scanner/lenses';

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
const SIZE = { width: 1920, height: 1080 };

export interface Camera {
  stream: MediaStream;
  /** Those that the reader can switch between. */
  lenses: Lens[];
}

function stop(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Empty until the reader has allowed the camera, since only then do they have labels. */
async function listLenses(): Promise<Lens[]> {
  return rearLenses(await navigator.mediaDevices.enumerateDevices());
}

function openUsual(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: { ...SIZE, facingMode: 'environment' } });
}

/** A lens that does not open must not keep the reader from the switch. */
function openLens({ deviceId }: Lens): Promise<MediaStream> {
  const video = { ...SIZE, deviceId: { exact: deviceId } };
  return navigator.mediaDevices.getUserMedia({ video }).catch(openUsual);
}

async function openCamera(label: string): Promise<Camera> {
  const known = await listLenses();
  const knownLens = lensNamed(known, label);
  if (knownLens) return { stream: await openLens(knownLens), lenses: known };

  const stream = await openUsual();
  const lenses = await listLenses().catch(() => []);
  const lens = lensNamed(lenses, label);
  if (!lens || lens.label === stream.getVideoTracks()[0]?.label) return { stream, lenses };
  // A phone runs one lens at a time.
  stop(stream);
  return { stream: await openLens(lens), lenses };
}

/** The camera runs for as long as this is subscribed to. Fails with a `CameraFailure`. */
export function runCamera(lensLabel: string): Observable<Camera> {
  return new Observable((subscriber) => {
    const fail = (fault: CameraFault): void => subscriber.error(new CameraFailure(fault));
    openCamera(lensLabel).then(
      (camera) => {
        // This runs at once if the reader has left while the camera was starting.
        subscriber.add(() => stop(camera.stream));
        camera.stream.getVideoTracks()[0]?.addEventListener('ended', () => fail('busy'));
        subscriber.next(camera);
      },
      (error: unknown) => fail(FAULT_BY_ERROR[(error as Error).name] ?? 'missing'),
    );
  });
}
