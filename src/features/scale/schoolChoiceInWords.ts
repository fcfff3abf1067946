import { toThousandths } from "../../domain/grades";
import { presetLetters, type SchoolChoice } from "../../domain/presets";
import type { ScaleEntryDraft } from "../../domain/records";
import { formatPoints } from "../../domain/statistics/figures";
import { t } from "../../translations";
import { dotted } from "../wording/wording";

export const lettersInWords = (letters: readonly ScaleEntryDraft[]) =>
  dotted(
    ...letters.map(({ letter, points }) => `${letter}\u00a0${formatPoints(toThousandths(points))}`),
  );

/** "Tenths · A+ 4.00 · 3 decimals, cut off" */
export const schoolChoiceInWords = ({ preset, aPlus, gpaDecimals, gpaRounding }: SchoolChoice) =>
  dotted(
    t(`school.preset.${preset ?? "own"}`),
    preset && aPlus !== "none" && lettersInWords(presetLetters(preset, aPlus).slice(0, 1)),
    t(`school.digits.${gpaRounding}`, { decimals: gpaDecimals }),
  );
