import { readBackupText } from "../../src/domain/backup/bytes";
import { backupFiles } from "../../src/services/files/backupFiles";
import { phone } from "../doubles/expoFiles";

const NAME = "degree-plan-2027-01-04.json";

async function pickText() {
  const { size, bytes } = (await backupFiles.pick())!;
  return readBackupText(size, bytes);
}

beforeEach(phone.reset);

test("a second backup in a day takes the first one's place in the cache, and is the one shared", async () => {
  await backupFiles.write(NAME, "an earlier, longer text");
  const path = await backupFiles.write(NAME, "Español 🎓");
  await backupFiles.share(path);
  expect(await backupFiles.read(path)).toBe("Español 🎓");
  expect(phone.shared).toEqual([`file:///cache/${NAME}`]);
});

test("saving to a folder never overwrites an earlier backup", async () => {
  const paths = [];
  for (const text of ["one", "two", "three"])
    paths.push(await backupFiles.saveToFolder!(NAME, text));
  expect(await Promise.all(paths.map((path) => backupFiles.read(path!)))).toEqual([
    "one",
    "two",
    "three",
  ]);
});

test("a failed write leaves no file in the folder", async () => {
  phone.failing = "write";
  await expect(backupFiles.saveToFolder!(NAME, "text")).rejects.toThrow("Could not write");
  expect(phone.files.size).toBe(0);
});

test("cancelling either picker gives null", async () => {
  phone.picksFolder = false;
  expect(await backupFiles.saveToFolder!(NAME, "text")).toBeNull();
  expect(await backupFiles.pick()).toBeNull();
});

test.each([
  ["write", () => backupFiles.write(NAME, "text")],
  ["share", async () => backupFiles.share(await backupFiles.write(NAME, "text"))],
  ["pick", () => backupFiles.pick()],
  ["read", pickText],
  ["pickFolder", () => backupFiles.saveToFolder!(NAME, "text")],
] as const)("a failed %s is an error, not a cancel", async (step, act) => {
  phone.document = { bytes: Buffer.from("{}") };
  phone.failing = step;
  await expect(act()).rejects.toThrow(`Could not ${step}`);
});

test("a picked file loses its byte-order mark, and is refused if it isn't UTF-8", async () => {
  phone.document = { bytes: Buffer.from("\ufeff{}") };
  expect(await pickText()).toBe("{}");
  phone.document = { bytes: Buffer.from('["Español"]', "latin1") };
  await expect(pickText()).rejects.toMatchObject({ flaw: { cause: "notUtf8" } });
});

test.each([
  ["unread where its size is known", 30e6, 0],
  ["once read where it isn't", undefined, 1],
])("a 30 MB file is refused %s", async (_, size, reads) => {
  phone.document = { bytes: new Uint8Array(30e6), size };
  await expect(pickText()).rejects.toMatchObject({ flaw: { cause: "tooLarge" } });
  expect(phone.reads).toBe(reads);
});
