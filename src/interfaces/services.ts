import type { BackupFiles } from "./files";
import type { PlanStorage } from "./repository";

export interface Services {
  storage: PlanStorage;
  files: BackupFiles;
  /** Empty where there is no text, or iOS was refused it. Rejects where a browser was. */
  readClipboard: () => Promise<string>;
  newId: () => string;
  now: () => number;
  /** Starts the app again from nothing. */
  restart: () => Promise<void>;
}
