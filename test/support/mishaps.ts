import { expect, type Page } from "@playwright/test";
import { readFileSync } from "node:fs";
import initSqlJs from "sql.js";
import { fixturePath } from "./cases";

/** The browser's SQLite keeps each database behind a header of this size, which starts with its path. */
const HEADER = 4096;

/** Goes to a page of the same origin without the app, whose worker holds the file. */
const leaveApp = (page: Page) => page.goto(new URL("/splash.svg", page.url()).href);

interface Patch {
  /** Counted from the start of `find` in the stored file, or else from the start of that file. */
  at: number;
  bytes: number[];
  find?: string;
}

/** Gives a digest of the stored file. */
async function onDatabaseFile(page: Page, patches: Patch[], generation = 1) {
  await leaveApp(page);
  return page.evaluate(
    async ([header, changes, name]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle("expo-sqlite");
      for await (const handle of folder.values()) {
        const text = new TextDecoder("latin1").decode(await (await handle.getFile()).arrayBuffer());
        if (!text.slice(0, header).includes(name)) continue;
        for (let tries = 0; changes.length > 0 && tries < 50; tries++) {
          const writer = await handle.createWritable({ keepExistingData: true }).catch(() => null);
          if (writer) {
            for (const { at, bytes, find = "" } of changes) {
              await writer.write({
                type: "write",
                position: text.indexOf(find) + at,
                data: new Uint8Array(bytes),
              });
            }
            await writer.close();
            break;
          }
          await new Promise((resolve) => setTimeout(resolve, 100));
        }
        const bytes = await (await handle.getFile()).arrayBuffer();
        return new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)).join();
      }
      throw new Error("There is no database");
    },
    [HEADER, patches, `pennant-${generation}.db\0`] as const,
  );
}

export const databaseDigest = (page: Page) => onDatabaseFile(page, []);

export async function reopenAfter(page: Page, patches: Patch[], generation?: number) {
  const digest = await onDatabaseFile(page, patches, generation);
  await page.goto(new URL("/", page.url()).href);
  return digest;
}

/** Puts a released database in the place of a fresh install's, once `sql` has had its way with it. */
export async function installDatabase(page: Page, version: number, sql = "") {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(fixturePath(`released/database-v${version}.db`)));
  await reopenAfter(page, [{ at: HEADER, bytes: [...database.run(sql).export()] }]);
}

export const damageDatabase = (page: Page, at = 0, generation?: number) =>
  reopenAfter(page, [{ at: HEADER + at, bytes: Array(4096).fill(88) }], generation);

/** Byte 60 of a SQLite file starts its user_version. */
export const makeDatabaseNewer = (page: Page) =>
  reopenAfter(page, [{ at: HEADER + 60, bytes: [0, 0, 0, 99] }]);

/** Overwrites the first place where the database holds each text. A row's texts run together there. */
export const changeStoredText = (page: Page, changes: Record<string, string>) =>
  reopenAfter(
    page,
    Object.entries(changes).map(([find, text]) => ({ find, at: 0, bytes: [...Buffer.from(text)] })),
  );

/** Leaves only so many empty files, as a first launch does that ends while SQLite makes them. */
export async function cutFirstLaunchShort(page: Page, files: number) {
  await leaveApp(page);
  await expect(() =>
    page.evaluate(async (count) => {
      const root = await navigator.storage.getDirectory();
      await root.removeEntry("expo-sqlite", { recursive: true });
      const folder = await root.getDirectoryHandle("expo-sqlite", { create: true });
      for (let made = 0; made < count; made++)
        await folder.getFileHandle(`f${made}`, { create: true });
    }, files),
  ).toPass();
}

/** Without `bytes`, the limit is lifted. */
export async function limitStorage(page: Page, origin: string, bytes?: number) {
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: bytes });
}

/** Lets `writes` writes reach the disk under SQLite. The next finds it full, or stalls for that many ms. */
export const spoilWrite = (page: Page, writes: number, mishap: "full" | number) =>
  page.workers()[0].evaluate(
    ([left, what]) => {
      const { prototype } = FileSystemSyncAccessHandle;
      const write = prototype.write;
      prototype.write = function (...parts) {
        if (left-- !== 0) return write.apply(this, parts);
        if (what === "full") return 0;
        console.info("stalled");
        for (const end = Date.now() + what; Date.now() < end;);
        return write.apply(this, parts);
      };
    },
    [writes, mishap] as [number, "full" | number],
  );

/** The first two writes only name the journal's file. */
export const failNextWrite = (page: Page) => spoilWrite(page, 2, "full");

export const failNextBackupFile = (page: Page) =>
  page.evaluate(() => {
    const create = URL.createObjectURL;
    URL.createObjectURL = () => {
      URL.createObjectURL = create;
      throw new Error("Out of space");
    };
  });

/** Opens the GPA breakdown while the call that labels its chart's axis is broken. */
export async function crashAScreen(page: Page) {
  await page.evaluate(() => {
    const working = Number.prototype.toFixed;
    Reflect.set(Number.prototype, "toFixed", function (this: number, digits: number) {
      return working.call(this, digits === 1 ? -1 : digits);
    });
  });
  await page.getByTestId("stat-gpa").tap();
  await page.getByRole("button", { name: "Back to Me" }).waitFor();
}

/** Opens the app while another tab holds the plan, and gives that tab. */
export async function reopenAsSecondTab(page: Page) {
  const site = new URL("/", page.url()).href;
  await leaveApp(page);
  const first = await page.context().newPage();
  await first.goto(site);
  await first.getByTestId("stat-gpa").waitFor();
  await page.goto(site);
  return first;
}

export async function reopenWithFullDisk(page: Page) {
  const refuse = `navigator.storage.getDirectory = async () => { throw new DOMException("No room", "QuotaExceededError") };`;
  await page.route(
    "**/worker-*.js",
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: refuse + (await response.text()) });
    },
    { times: 1 },
  );
  await page.reload();
}

export async function reopenWithout(page: Page, files: string) {
  await page.context().route(files, (route) => route.abort());
  await page.reload();
  await page.getByRole("button", { name: "Try again" }).waitFor();
  await page.context().unroute(files);
}
