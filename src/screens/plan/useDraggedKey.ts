import { create } from "zustand";

/** The key of the row being dragged. Where that is a heading, its courses fade to go with it. */
export const useDraggedKey = create<string | undefined>(() => undefined);
