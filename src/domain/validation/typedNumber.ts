/** Reads a number as people type it: "3.5", "3,5", ".5" or "3.". Null if blank, NaN if not one. */
export function readTypedNumber(typed: string): number | null {
  const text = typed.normalize("NFKC").trim().replace(",", ".");
  if (text === "") return null;
  return /^\+?(\d+(\.\d*)?|\.\d+)$/.test(text) ? Number(text) : NaN;
}
