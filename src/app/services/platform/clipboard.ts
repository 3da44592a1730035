import { Problem } from '#models/failures/problem';

/** Call it within the tap, or the system refuses. */
export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    throw new Problem('errors.clipboard');
  }
}
