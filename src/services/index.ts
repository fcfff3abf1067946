import { reloadAppAsync } from "expo";
import { getStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import type { Services } from "../interfaces/services";
import { sqliteStorage } from "./database/sqliteStorage";
import { backupFiles } from "./files/backupFiles";

export const services: Services = {
  storage: sqliteStorage,
  files: backupFiles,
  readClipboard: () => getStringAsync(),
  newId: () => randomUUID(),
  now: () => Date.now(),
  restart: () => reloadAppAsync(),
};
