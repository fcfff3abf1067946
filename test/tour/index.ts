import { ahead } from "./ahead";
import { courses } from "./courses";
import { extremes } from "./extremes";
import { importing } from "./importing";
import { lists } from "./lists";
import { overview } from "./overview";
import { safety } from "./safety";
import { scale } from "./scale";

/** A walk through every screen, sheet and state, for the screenshots and the accessibility test. */
export const TOUR = {
  ...overview,
  ...lists,
  ...courses,
  ...scale,
  ...extremes,
  ...safety,
  ...ahead,
  ...importing,
};
