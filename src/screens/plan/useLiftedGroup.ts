import { create } from "zustand";

/** The id of the group whose heading is being dragged. Its courses fade, to go with it. */
export const useLiftedGroup = create<string | undefined>(() => undefined);
