/** Where a backup is written, piece by piece. */
export interface ExportTarget {
  /** Gives the number of bytes that were added. */
  append(text: string): Promise<number>;
  /** Hands the file to the reader. False if they did not take it. */
  deliver(): Promise<boolean>;
}
