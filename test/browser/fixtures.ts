import { test as base, expect, type BrowserContext } from "@playwright/test";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { serve } from "../support/serve";
import { Student } from "../support/Student";

interface Fixtures {
  /** Console errors, uncaught errors and requests to other origins. Any left here fail the test. */
  complaints: string[];
  student: Student;
  /** A student in a fresh browser profile of their own. */
  otherStudent: Student;
}

async function enrol(context: BrowserContext, site: string, complaints: string[]) {
  context.on("console", (message) => message.type() === "error" && complaints.push(message.text()));
  context.on("weberror", (problem) => complaints.push(String(problem.error())));
  context.on("request", (request) => {
    const { origin, protocol } = new URL(request.url());
    if (origin !== site && protocol !== "data:") complaints.push(`Request to ${request.url()}`);
  });
  const student = new Student(await context.newPage());
  await student.open(site);
  return student;
}

export const test = base.extend<Fixtures, { site: string }>({
  site: [
    async ({}, provide) => {
      // A copy, to show that the build needs nothing from the checkout.
      const folder = mkdtempSync(path.join(tmpdir(), "pennant-"));
      cpSync("dist", folder, { recursive: true });
      const server = await serve(folder);
      await provide(server.url);
      server.close();
      rmSync(folder, { recursive: true });
    },
    { scope: "worker" },
  ],
  async complaints({}, provide) {
    const complaints: string[] = [];
    await provide(complaints);
    expect(complaints).toEqual([]);
  },
  student: async ({ context, site, complaints }, provide) =>
    provide(await enrol(context, site, complaints)),
  async otherStudent({ browser, site, complaints }, provide) {
    const context = await browser.newContext();
    await provide(await enrol(context, site, complaints));
    await context.close();
  },
});

export { expect };
