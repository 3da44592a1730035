/** Where a backup is written, piece by piece. */
export interface ExportTarget {
  append(text: string): Promise<void>;
  /** Hands the file to the reader. Not every system tells whether they took it. */
  deliver(): Promise<'taken' | 'refused' | 'unknown'>;
}
