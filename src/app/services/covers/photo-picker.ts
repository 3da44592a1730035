import { Injectable } from '@angular/core';
import type { RestoredListenerEvent } from '@capacitor/app';
import { Camera, type MediaResult } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { toUint8Array } from 'js-base64';
import { filter, map } from 'rxjs';
import { Problem } from '#models/failures/problem';
import { appEvents } from '#services/platform/app-events';
import { deleteCachedPhoto } from './photo-cache';

export type PhotoSource = 'gallery' | 'camera';

const PROBLEM_BY_CODE: Partial<Record<string, string>> = {
  'OS-PLUG-CAMR-0003': 'camera.denied',
  'OS-PLUG-CAMR-0005': 'covers.denied',
  'OS-PLUG-CAMR-0007': 'camera.missing',
};
const NATIVE_CANCELLED = ['OS-PLUG-CAMR-0006', 'OS-PLUG-CAMR-0020'];
const WEB_CANCELLED = /^(User cancelled|No file)/;

async function isHeic(photo: Blob): Promise<boolean> {
  return /ftyp(he|mif1|msf1)/.test(await photo.slice(4, 12).text());
}

async function readPhoto({ webPath = '', uri, thumbnail }: MediaResult): Promise<Blob> {
  try {
    const photo = new Blob([await (await fetch(webPath)).arrayBuffer()]);
    // Android hands over HEIC, which its web view cannot decode. The thumbnail is a JPEG.
    const needsStandIn = Capacitor.getPlatform() === 'android' && (await isHeic(photo));
    return needsStandIn && thumbnail ? new Blob([toUint8Array(thumbnail)]) : photo;
  } catch {
    throw new Problem('covers.unreadable');
  } finally {
    URL.revokeObjectURL(webPath);
    if (uri) deleteCachedPhoto(uri).catch(console.warn);
  }
}

type CameraAnswer = MediaResult | { results: MediaResult[] };

async function readAnswer(answer: CameraAnswer): Promise<Blob> {
  const result = 'results' in answer ? answer.results[0] : answer;
  if (!result) throw new Problem('covers.notImage');
  return readPhoto(result);
}

/** The system's own picker, which needs no permission. iOS opens it only within a tap. */
async function pickFile(): Promise<Blob | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', hidden: true });
  // WebKit may collect an input that is not in the page while its picker is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  }).finally(() => input.remove());
  const file = input.files?.[0] ?? null;
  // A desktop's picker lets any file through.
  if (file?.type && !file.type.startsWith('image/')) throw new Problem('covers.notImage');
  return file;
}

@Injectable({ providedIn: 'root' })
export class PhotoPicker {
  /** Reads the photo that Android delivers after it ended the app behind the camera or picker. */
  readonly restored$ = appEvents<RestoredListenerEvent>('appRestoredResult').pipe(
    filter(({ pluginId, success }) => pluginId === 'Camera' && success),
    map(
      ({ data }) =>
        () =>
          readAnswer(data as CameraAnswer),
    ),
  );

  /** Null if the reader cancels. */
  async pick(source: PhotoSource = 'gallery'): Promise<Blob | null> {
    // On iOS the plugin would ask for the whole photo library.
    if (source === 'gallery' && Capacitor.getPlatform() !== 'android') return pickFile();
    const answer = await this.ask(source);
    return answer && readAnswer(answer);
  }

  private async ask(source: PhotoSource): Promise<CameraAnswer | null> {
    const isCamera = source === 'camera';
    try {
      return await (isCamera
        ? Camera.takePhoto({ webUseInput: true })
        : Camera.chooseFromGallery({}));
    } catch (error) {
      const { code = '', message } = error as { code?: string; message: string };
      if (NATIVE_CANCELLED.includes(code) || WEB_CANCELLED.test(message)) return null;
      throw new Problem(
        PROBLEM_BY_CODE[code] ?? (isCamera ? 'camera.failed' : 'covers.pickerFailed'),
      );
    }
  }
}
