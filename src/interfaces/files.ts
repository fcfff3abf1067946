/** Not read yet, so that one that is too large can be refused first. */
export interface PickedFile {
  /** In bytes. Some providers don't say. */
  size?: number | null;
  bytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Writes a temporary file and gives its path. */
  write(name: string, text: string): Promise<string>;
  read(path: string): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the student saved the file. */
  share(path: string): Promise<void>;
  /** A file of any type that the student chooses, or null on cancel. */
  pick(): Promise<PickedFile | null>;
  /**
   * Phones only. Writes a new file in a folder that the student picks, never over an earlier one.
   * Gives its path, or null on cancel.
   */
  saveToFolder?(name: string, text: string): Promise<string | null>;
}
