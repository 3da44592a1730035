import type { CoverKind } from '../../models/covers/cover';
import { type Message, Problem } from '../../models/text/problem';
import { encodeCover, encodeThumbnail } from './image-encoding';

export type ImageJob = { file: Blob; kind: CoverKind } | { jpeg: ArrayBuffer };
export type ImageAnswer = { id: number } & ({ result: unknown } | { problem: Message });

async function answer(id: number, job: ImageJob): Promise<ImageAnswer> {
  try {
    const result = await ('jpeg' in job
      ? encodeThumbnail(job.jpeg)
      : encodeCover(job.file, job.kind));
    return { id, result };
  } catch (error) {
    const { key, params } = error instanceof Problem ? error : new Problem('covers.unreadable');
    return { id, problem: { key, params } };
  }
}

addEventListener('message', ({ data }: MessageEvent<{ id: number; job: ImageJob }>) => {
  void answer(data.id, data.job).then((message) => postMessage(message));
});
