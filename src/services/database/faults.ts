import { StorageError, type StorageFault } from "../../interfaces/repository";

// expo-sqlite gives SQLite's result only as words, on every platform.
const SIGNS: [RegExp, StorageFault][] = [
  [/NoModificationAllowed|Access Handle|is locked/i, "inUse"],
  // SQLite rolls back by itself when the disk fails it. expo-sqlite's own ROLLBACK then throws
  // "cannot rollback", which hides the first error.
  [/disk is full|quota|disk I\/O|cannot rollback/i, "full"],
  // With no room for a new file, as for the journal, SQLite says only that it can't open one.
  [/unable to open database|could not open database|sqlite3_open/i, "full"],
  [/worker did not load|wasm|WebAssembly/i, "notLoaded"],
  [/malformed|not a database|file format|no such (table|column|index)|already exists/i, "damaged"],
  [/duplicate column|foreign key mismatch|hold BLOB/i, "damaged"],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new StorageError(SIGNS.find(([sign]) => sign.test(message))?.[1] ?? "unknown", message);
}

export function rethrowAsStorageError(error: unknown): never {
  throw toStorageError(error);
}
