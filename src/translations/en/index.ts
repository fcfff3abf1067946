import { backup } from "./backup";
import { forms } from "./forms";
import { general } from "./general";
import { help } from "./help";
import { problems } from "./problems";
import { tabs } from "./tabs";

export const en = { ...general, ...tabs, ...forms, ...backup, ...problems, ...help };
