import { useScrollingColumn } from "./column";

// Phones keep the list's own defaults. Only a browser needs tuning.

export const SHORT_STEPS = {};

/** Props for a list of courses. Without `strictMode`, it redraws every cell whenever it redraws. */
export const useWindowing = () => ({
  contentContainerStyle: useScrollingColumn(),
  strictMode: true,
});
