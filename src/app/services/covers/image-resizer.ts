import { Injectable } from '@angular/core';
import type { CoverKind, NewCover } from '../../models/covers/cover';
import { Problem } from '../../models/text/problem';
import type { ImageAnswer, ImageJob } from './image.worker';

interface Waiting {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

/** Resizes images in a worker, where a large photo does not freeze the screen. */
@Injectable({ providedIn: 'root' })
export class ImageResizer {
  private readonly waiting = new Map<number, Waiting>();
  private worker?: Worker = this.startWorker();
  private jobCount = 0;

  makeCover(file: Blob, kind: CoverKind): Promise<NewCover> {
    return this.run({ file, kind });
  }

  /** For a cover from a backup. Throws unless it is a whole JPEG within the size limit. */
  makeThumbnail(jpeg: ArrayBuffer): Promise<ArrayBuffer> {
    return this.run({ jpeg });
  }

  private run<T>(job: ImageJob): Promise<T> {
    const id = ++this.jobCount;
    (this.worker ??= this.startWorker()).postMessage({ id, job });
    return new Promise((resolve, reject) => this.waiting.set(id, { resolve, reject }));
  }

  private startWorker(): Worker {
    const worker = new Worker(new URL('./image.worker', import.meta.url), { type: 'module' });
    worker.onmessage = ({ data }: MessageEvent<ImageAnswer>): void => {
      const job = this.waiting.get(data.id);
      this.waiting.delete(data.id);
      if ('result' in data) job?.resolve(data.result);
      else job?.reject(new Problem(data.problem.key, data.problem.params));
    };
    worker.onerror = (): void => {
      this.worker = undefined;
      for (const job of this.waiting.values()) job.reject(new Problem('errors.notLoaded'));
      this.waiting.clear();
    };
    return worker;
  }
}
