export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** Opens the share sheet with a UTF-8 file. Resolves when the user shares or cancels. */
export type ShareFile = (file: TextFile) => Promise<void>;
