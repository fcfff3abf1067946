import type { PlanChanges } from "../domain/changes";
import type { Plan } from "../domain/records";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** What belongs to this device, and so is in no backup. */
export interface Device {
  appearance: Appearance;
  changedSinceBackup: boolean;
  /** The kept plan that the last restore replaced, until the student has gone back to it. */
  undoRestoreId: number | null;
}

export const NEW_DEVICE: Device = {
  appearance: "system",
  changedSinceBackup: false,
  undoRestoreId: null,
};

/** What is known of an earlier plan without reading it. */
export interface KeptEntry {
  /** A later plan's is higher, whatever the clock said. */
  id: number;
  replacedAt: number;
  inBackup: boolean;
}

export interface KeptPlan extends KeptEntry {
  /** In the backup format, which every later release reads. */
  backupText: string;
}

export interface Stored {
  plan: Plan;
  device: Device;
  /** Oldest first. */
  kept: readonly KeptEntry[];
}

export interface Listed extends Stored {
  /** Every row was read, but the file can't be trusted with a write. */
  isUnsound?: boolean;
}

/** A whole plan to store, with the earlier plans to add and the ids of those to delete. */
export interface Replacement {
  plan: Plan;
  device: Device;
  keep?: readonly KeptPlan[];
  drop?: readonly number[];
}

/** Each write is one transaction. Calls must not overlap. All of them reject with StorageError. */
export interface PlanRepository {
  /** Lists every table. The plan's values are as they were found, and may be damaged. */
  list(): Promise<Listed>;
  /** Saves and deletes rows of each table. */
  write(changes: Partial<PlanChanges>, device?: Device): Promise<void>;
  replaceAll(replacement: Replacement): Promise<void>;
  /** The backup text of a kept plan. */
  readKept(id: number): Promise<string>;
}

export interface PlanStorage {
  /** Opens the database, and fills it with `firstPlan` at first launch. */
  open(firstPlan: () => Plan): Promise<PlanRepository>;
  /** Starts a new database that holds `contents`, and leaves the damaged one as it is. */
  startOver(contents: Replacement): Promise<PlanRepository>;
}

export type StorageFault = "damaged" | "newer" | "full" | "inUse" | "notLoaded" | "unknown";

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, message: string) {
    super(message);
    this.fault = fault;
  }
}
