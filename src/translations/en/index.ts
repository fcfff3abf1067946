import { ahead } from "./ahead";
import { backup } from "./backup";
import { counting } from "./counting";
import { forms } from "./forms";
import { general } from "./general";
import { help } from "./help";
import { importing } from "./importing";
import { lists } from "./lists";
import { me } from "./me";
import { problems } from "./problems";
import { rules } from "./rules";
import { settings } from "./settings";

export const en = {
  ...ahead,
  ...backup,
  ...counting,
  ...forms,
  ...general,
  ...help,
  ...importing,
  ...lists,
  ...me,
  ...problems,
  ...rules,
  ...settings,
};
