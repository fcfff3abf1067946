import type { BackupFiles } from "./files";
import type { PlanStorage } from "./repository";

export interface Services {
  storage: PlanStorage;
  files: BackupFiles;
  newId: () => string;
  now: () => number;
  /** Starts the app again from nothing. */
  restart: () => Promise<void>;
}
