import { Injectable } from '@angular/core';
import { Camera, type MediaResult } from '@capacitor/camera';
import { Problem } from '../../models/text/problem';

const NATIVE_CANCELLED = 'OS-PLUG-CAMR-0020';
const NATIVE_DENIED = 'OS-PLUG-CAMR-0005';
const WEB_CANCELLED = /^(User cancelled|No file)/;

@Injectable({ providedIn: 'root' })
export class PhotoPicker {
  /** Null if the reader cancels. */
  async pick(): Promise<Blob | null> {
    const chosen = await this.choose();
    if (!chosen) return null;
    // On the web, the plugin leaves out a file that is no image.
    const path = chosen[0]?.webPath;
    if (!path) throw new Problem('covers.notImage');
    try {
      return await (await fetch(path)).blob();
    } catch {
      throw new Problem('covers.unreadable');
    } finally {
      URL.revokeObjectURL(path);
    }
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
