import { Injectable } from '@angular/core';
import { Camera, type MediaResult } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';
import { Problem } from '../../models/text/problem';
import { fromBase64 } from '../platform/base64';
import { deleteCachedPhoto } from './photo-cache';

const NATIVE_CANCELLED = 'OS-PLUG-CAMR-0020';
const NATIVE_DENIED = 'OS-PLUG-CAMR-0005';
const WEB_CANCELLED = /^(User cancelled|No file)/;

async function isHeic(photo: Blob): Promise<boolean> {
  return /ftyp(he|mif1|msf1)/.test(await photo.slice(4, 12).text());
}

async function readPhoto({ webPath = '', uri, thumbnail }: MediaResult): Promise<Blob> {
  try {
    const photo = new Blob([await (await fetch(webPath)).arrayBuffer()]);
    // Android hands over the original, and its web view cannot decode HEIC. The thumbnail is a JPEG.
    const needsStandIn = Capacitor.getPlatform() === 'android' && (await isHeic(photo));
    return needsStandIn && thumbnail ? new Blob([fromBase64(thumbnail)]) : photo;
  } catch {
    throw new Problem('covers.unreadable');
  } finally {
    URL.revokeObjectURL(webPath);
    if (uri) deleteCachedPhoto(uri).catch(console.warn);
  }
}

@Injectable({ providedIn: 'root' })
export class PhotoPicker {
  /** Null if the reader cancels. */
  async pick(): Promise<Blob | null> {
    const chosen = await this.choose();
    if (!chosen) return null;
    // On the web, the plugin leaves out a file that is no image.
    if (!chosen[0]) throw new Problem('covers.notImage');
    return readPhoto(chosen[0]);
  }

  private async choose(): Promise<MediaResult[] | null> {
    try {
      return (await Camera.chooseFromGallery({})).results;
    } catch (error) {
      const { code, message } = error as { code?: string; message: string };
      if (code === NATIVE_CANCELLED || WEB_CANCELLED.test(message)) return null;
      throw new Problem(code === NATIVE_DENIED ? 'covers.denied' : 'covers.pickerFailed');
    }
  }
}
