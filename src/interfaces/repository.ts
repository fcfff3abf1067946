import type { PlanChanges } from "../domain/changes";
import type { Plan } from "../domain/records";

export const APPEARANCES = ["system", "light", "dark"] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** What belongs to this device, and so is in no backup. */
export interface Device {
  appearance: Appearance;
  changedSinceBackup: boolean;
}

export const NEW_DEVICE: Device = { appearance: "system", changedSinceBackup: false };

/** The plan that the last restore replaced. */
export interface KeptPlan {
  replacedAt: number;
  /** In the backup format, which every later release reads. */
  backupText: string;
  changedSinceBackup: boolean;
}

export interface Stored {
  plan: Plan;
  device: Device;
  /** When the kept plan was replaced, if there is one. */
  keptAt: number | null;
}

/** Each write is one transaction. Calls must not overlap. All of them reject with StorageError. */
export interface PlanRepository {
  /** Lists every table. */
  list(): Promise<Stored>;
  /** Saves and deletes rows of each table. */
  write(changes: Partial<PlanChanges>, device?: Device): Promise<void>;
  /** `kept` takes the place of the kept plan: null clears it, and undefined leaves it. */
  replaceAll(plan: Plan, device: Device, kept?: KeptPlan | null): Promise<void>;
  readKept(): Promise<KeptPlan | null>;
}

export interface PlanStorage {
  /** Opens the database, and fills it with `firstPlan` at first launch. */
  open(firstPlan: () => Plan): Promise<PlanRepository>;
  /** Starts a new database that holds `plan`, and leaves the damaged one as it is. */
  startOver(plan: Plan): Promise<PlanRepository>;
}

export type StorageFault = "damaged" | "newer" | "full" | "inUse" | "unknown";

export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault, message: string) {
    super(message);
    this.fault = fault;
  }
}
