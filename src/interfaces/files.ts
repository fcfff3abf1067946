export interface BackupFiles {
  /** Writes a temporary file and gives its path. */
  write(name: string, text: string): Promise<string>;
  read(path: string): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the student saved the file. */
  share(path: string): Promise<void>;
  /** The chosen file's text, or null on cancel. */
  pick(): Promise<string | null>;
  /**
   * Phones only. Writes a new file in a folder that the student picks, never over an earlier one.
   * Gives its path, or null on cancel.
   */
  saveToFolder?(name: string, text: string): Promise<string | null>;
}
