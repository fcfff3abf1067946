import { LIMITS } from "../limits";
import { InvalidBackupError } from "./format";

function checkSize(size: number): void {
  if (size > LIMITS.backupMegabytes * 2 ** 20) throw new InvalidBackupError({ cause: "tooLarge" });
}

/** A file's text. One that is known to be too large is refused unread. */
export async function readBackupText(
  size: number | null | undefined,
  readBytes: () => Promise<Uint8Array>,
): Promise<string> {
  checkSize(size ?? 0);
  const bytes = await readBytes();
  checkSize(bytes.byteLength);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackupError({ cause: "notUtf8" });
  }
}
