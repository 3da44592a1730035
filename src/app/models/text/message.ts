/** A translation key with its values. A value that is itself a message is translated first. */
export interface Message {
  key: string;
  params?: Record<string, string | number | Message>;
}

/** What came of something that the reader asked for. */
export interface Report {
  message: Message;
  isFailure: boolean;
}

export type OnProgress = (fraction: number) => void;

export interface Progress {
  /** A translation key. */
  label: string;
  fraction: number;
}
