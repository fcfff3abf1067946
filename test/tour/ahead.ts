import type { Legs } from "./legs";

export const ahead: Legs = {};
