import type { Legs } from "./legs";

export const importing: Legs = {};
