import { readListText } from "../import/reading/bytes";
import { UnreadableListError } from "../import/reading/listedCourses";
import { readList } from "../import/reading/readList";
import { LIMITS } from "../limits";
import { BACKUP_FORMAT, refuse } from "./format";

function checkSize(size: number): void {
  if (size > LIMITS.backupMegabytes * 2 ** 20) refuse({ cause: "tooLarge" });
}

/** In any encoding: only spaces, zero bytes or a byte-order mark stand before the first bracket. */
const beginsAsJson = (bytes: Uint8Array) =>
  /^[\s\0\xef\xbb\xbf\xfe\xff]*([[{]|$)/.test(String.fromCharCode(...bytes.subarray(0, 64)));

const NAMED_KINDS = ["pdf", "workbook", "picture"] as const;

/** What the student picked in place of a backup, going by the importer's reader. */
async function kindOf(bytes: Uint8Array) {
  try {
    const text = await readListText(null, async () => bytes);
    if (text.includes(BACKUP_FORMAT)) return "brokenJson";
    readList(text);
    return "courseList";
  } catch (error) {
    const refusal = error instanceof UnreadableListError && error.refusal;
    return NAMED_KINDS.find((kind) => kind === refusal) ?? "notJson";
  }
}

/** A backup file's text. One that is known to be too large is refused unread. */
export async function readBackupText(
  size: number | null | undefined,
  readBytes: () => Promise<Uint8Array>,
): Promise<string> {
  checkSize(size ?? 0);
  const bytes = await readBytes();
  checkSize(bytes.byteLength);
  if (!beginsAsJson(bytes)) refuse({ cause: await kindOf(bytes) });
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    refuse({ cause: "notUtf8" });
  }
}
