import type { Services } from "../../src/interfaces/services";
import { counter } from "../support/plans";
import { memoryFiles } from "./memoryFiles";
import { memoryStorage } from "./memoryStorage";

export const fakeServices = () =>
  ({
    storage: memoryStorage(),
    files: memoryFiles(),
    readClipboard: async () => "",
    newId: counter("id"),
    now: () => Date.now(),
    restart: async () => undefined,
  }) satisfies Services;

/** What Metro gives the app in place of src/services when PENNANT_SERVICES is "fake". */
export const services: Services = fakeServices();
