export type FileOutcome =
  | {status: 'picked'; name: string; base64: string}
  | {status: 'cancelled' | 'tooLarge' | 'unreadable'};

export interface OutgoingFile {
  name: string;
  mimeType: string;
  base64: string;
}

export interface FileExchange {
  /** A file past `maxBytes` is not read. Never rejects. */
  pick(maxBytes: number): Promise<FileOutcome>;
  /** Lets the user choose where the file goes. Rejects if it can't be written. */
  save(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}
