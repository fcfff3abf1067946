import { create } from "zustand";

/** The key of the item that is being dragged. */
export const useLiftedKey = create<string | null>(() => null);
