import type { Page } from "@playwright/test";

/** The browser's SQLite keeps each database behind a header of this size, which starts with its path. */
const HEADER = 4096;

/** Goes to a page of the same origin without the app, whose worker holds the file. */
const leaveApp = (page: Page) => page.goto(new URL("/splash.svg", page.url()).href);

async function onDatabaseFile(page: Page, patch?: { at: number; bytes: number[] }) {
  await leaveApp(page);
  return page.evaluate(
    async ([header, change]) => {
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle("expo-sqlite");
      for await (const handle of folder.values()) {
        const path = await (await handle.getFile()).slice(0, header).text();
        if (!path.includes("pennant-1.db\0")) continue;
        for (let tries = 0; change && tries < 50; tries++) {
          const writer = await handle.createWritable({ keepExistingData: true }).catch(() => null);
          if (writer) {
            await writer.write({
              type: "write",
              position: header + change.at,
              data: new Uint8Array(change.bytes),
            });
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
    [HEADER, patch] as const,
  );
}

export const databaseDigest = (page: Page) => onDatabaseFile(page);

async function reopenAfter(page: Page, patch: { at: number; bytes: number[] }) {
  const digest = await onDatabaseFile(page, patch);
  await page.goto(new URL("/", page.url()).href);
  return digest;
}

export const damageDatabase = (page: Page, at = 0) =>
  reopenAfter(page, { at, bytes: Array(4096).fill(88) });

/** Byte 60 of a SQLite file starts its user_version. */
export const makeDatabaseNewer = (page: Page) =>
  reopenAfter(page, { at: 60, bytes: [0, 0, 0, 99] });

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
