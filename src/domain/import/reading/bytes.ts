import { UnreadableListError, type ListRefusal } from "./listedCourses";

export const LIST_MEGABYTES = 1;

/** How the files begin that students mistake for a list. A document is a ZIP, like a workbook. */
const SIGNATURES: [ListRefusal, RegExp][] = [
  ["pdf", /^\s*%PDF-/],
  ["workbook", /^(PK\x03\x04|\xd0\xcf\x11\xe0|\{\\rtf)/],
  ["picture", /^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyp|II\*\0|MM\0\*)/],
];

/** Refuses what begins like a PDF, a workbook or a picture. */
export function checkKind(beginning: string): void {
  const kind = SIGNATURES.find(([, signature]) => signature.test(beginning));
  if (kind) throw new UnreadableListError(kind[0]);
}

export function checkSize(bytes: number): void {
  if (bytes > LIST_MEGABYTES * 2 ** 20) throw new UnreadableListError("tooLarge");
}

/** A file's text, for `readList`. One that is known to be too large is refused unread. */
export async function readListText(
  size: number | null | undefined,
  readBytes: () => Promise<Uint8Array | ArrayBuffer>,
): Promise<string> {
  checkSize(size ?? 0);
  const bytes = new Uint8Array(await readBytes());
  checkKind(String.fromCharCode(...bytes.subarray(0, 16)));
  checkSize(bytes.length);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableListError("notUtf8");
  }
}
