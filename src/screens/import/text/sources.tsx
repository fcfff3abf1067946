import { CauseCard } from "../../../components/cards/CauseCard";
import { ask } from "../../../components/sheets/ask";
import { readListText } from "../../../domain/import/reading/bytes";
import { UnreadableListError } from "../../../domain/import/reading/listedCourses";
import { causeOf } from "../../../features/editing/causes";
import type { Services } from "../../../interfaces/services";
import { t } from "../../../translations";

const explain = (title: string, cause: string) =>
  ask<never>({ title, subject: () => <CauseCard cause={cause} />, cancel: t("common.close") });

export function explainUnreadable(error: unknown) {
  const refusal = error instanceof UnreadableListError && error.refusal;
  return explain(
    t("importing.unreadable"),
    refusal ? t(`importing.refusal.${refusal}`) : causeOf(error),
  );
}

// Each source gives its text, or says why it has none.

export async function fromClipboard(services: Services): Promise<string | undefined> {
  const text = await services.readClipboard().catch(() => null);
  if (text?.trim()) return text;
  const cause = t(text === null ? "importing.blockedClipboard" : "importing.emptyClipboard");
  return explain(t("importing.notPasted"), cause);
}

export async function fromFile({ files }: Services): Promise<string | undefined> {
  try {
    const file = await files.pick();
    return file ? await readListText(file.size, file.bytes) : undefined;
  } catch (error) {
    return explainUnreadable(error);
  }
}

/** The field's text with `brought` in it. Nothing that is there goes unasked. */
export async function combine(text: string, brought: string): Promise<string> {
  if (text.trim() === "") return brought;
  if (text.includes(brought)) return text;
  const combined = await ask({
    title: t("importing.replaceTitle"),
    body: t("importing.replaceBody"),
    choices: [
      { label: t("importing.replace"), value: brought },
      { label: t("importing.append"), value: `${text}\n${brought}`, look: "second" },
    ],
  });
  return combined ?? text;
}
