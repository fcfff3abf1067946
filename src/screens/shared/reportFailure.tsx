import { CauseCard } from "../../components/cards/CauseCard";
import { ask } from "../../components/sheets/ask";
import { t } from "../../translations";
import { causeOf } from "./causes";

/** Says what failed and why. Resolves true where the student takes `retry`. */
export const reportFailure = (title: string, error: unknown, retry?: string) =>
  ask({
    title,
    subject: () => <CauseCard cause={causeOf(error)} />,
    body: t("failure.unchanged"),
    choices: retry ? [{ label: retry, value: true }] : [],
    cancel: t("common.close"),
  });

export const reportNotSaved = (error: unknown) => void reportFailure(t("failure.notSaved"), error);
