import { expect, type Locator, type Page } from "@playwright/test";
import { readFile } from "node:fs/promises";
import type { Plan } from "../../src/domain/records";
import type { Figures } from "./cases";
import { tapDeliberately, tapsOn } from "./deliberateTaps";
import { Finger, middleOf } from "./Finger";
import { backupOf } from "./plans";
import { tapTwice } from "./tapTwice";

const FIGURE_IDS: Record<keyof Figures, string> = {
  gpa: "stat-gpa",
  gpaWithTransfer: "stat-gpa-transfer",
  completionPercent: "stat-completion",
  completedHours: "stat-hours-completed",
  plannedHours: "stat-hours-planned",
  completedCourses: "stat-courses-completed",
  coursesInPlan: "stat-courses-planned",
};

/** Playwright takes two like frames for rest, but a sliding sheet or list can skip one. */
const untilStill = (target: Locator) =>
  target.evaluate(async (element) => {
    for (let still = 0, last = ""; still < 4;) {
      await new Promise(requestAnimationFrame);
      const box = JSON.stringify(element.getBoundingClientRect());
      [still, last] = [box === last ? still + 1 : 0, box];
    }
  });

/** Uses the app as a student does: by touch, and by the words on the screen. */
export class Student {
  constructor(readonly page: Page) {
    tapDeliberately(page);
  }

  button = (name: string | RegExp) => this.page.getByRole("button", { name, exact: true });
  field = (name: string) => this.page.getByRole("textbox", { name });
  toggle = (name: string) => this.page.getByRole("switch", { name });
  picker = (label: string) => this.button(new RegExp(`^${label}: `));
  heading = (name: string) => this.page.getByRole("heading", { name, exact: true });
  text = (words: string | RegExp) => this.page.getByText(words).filter({ visible: true });
  sheet = (name?: string) => this.page.getByRole("dialog", { name });
  notice = () => this.page.getByRole("status");
  errors = () => this.page.getByRole("alert");

  planList = () => this.page.getByTestId("plan-list").filter({ visible: true });

  /** The headings and courses of the list in view. */
  rows = () => this.page.getByTestId(/-row$/).filter({ visible: true });
  row = (name: string) => this.rows().filter({ has: this.page.getByText(name, { exact: true }) });

  async open(url = "/") {
    await this.page.goto(url);
    await this.page.getByTestId("stat-gpa").waitFor();
  }

  reopen = () => this.open(new URL("/", this.page.url()).href);
  tapOn = (target: Locator) => untilStill(target).then(() => target.tap());
  tap = (name: string | RegExp) => this.tapOn(this.button(name));
  goTo = (tab: string) => this.page.getByRole("tab", { name: tab, exact: true }).tap();
  openRow = (name: string) =>
    this.row(name)
      .first()
      .tap({ position: { x: 40, y: 20 } });
  tapChip = (title: string) =>
    this.row(title)
      .getByRole("button", { name: /^Grade / })
      .tap();

  /** Two taps on one spot, `gap` ms apart by the events' own clock however busy the machine is. */
  async doubleTap(target: Locator, gap = 150, by: "touch" | "mouse" = "touch") {
    await untilStill(target);
    await target.tap({ trial: true });
    await tapTwice(this.page, await middleOf(target), gap, by);
  }

  /** How many taps `task` takes. Typing is not counted. */
  async countTaps(task: () => Promise<unknown>) {
    const before = tapsOn(this.page);
    await task();
    return tapsOn(this.page) - before;
  }

  async choose(label: string, option: string) {
    await this.picker(label).tap();
    await untilStill(this.page.getByRole("radiogroup", { name: label }));
    // A semester is spoken with its hours.
    const name = new RegExp(
      `^${option.replace(/[$()*+./?[\\\]^{|}]/g, "\\$&")}(, [\\d.]+ hours?)?$`,
    );
    await this.page.getByRole("radio", { name }).tap();
  }

  async fillCourse(course: { title: string; code?: string; hours?: string; grade?: string }) {
    await this.field("Title").fill(course.title);
    if (course.code) await this.field("Code").fill(course.code);
    if (course.hours) await this.field("Credit hours").fill(course.hours);
    if (course.grade) {
      await this.choose("Status", "Completed");
      await this.choose("Grade", course.grade);
    }
  }

  async pickFile(button: string, contents: string | Buffer, name = "backup.json") {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap(button)]);
    await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(contents) });
  }

  /** Restores from Settings, and then goes to `tab`. */
  async restore(backup: string | Plan, tab = "Me") {
    await this.goTo("Settings");
    await this.pickFile("Restore", typeof backup === "string" ? backup : backupOf(backup));
    await this.tap("Replace all data");
    await this.goTo(tab);
  }

  /** Taps Back up and takes the download. The question that follows is left open. */
  async download(button = "Back up") {
    const [file] = await Promise.all([this.page.waitForEvent("download"), this.tap(button)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), "utf8") };
  }

  async backUp() {
    await this.goTo("Settings");
    const file = await this.download();
    await this.tap("Yes, it's saved");
    await expect(this.notice()).toContainText("Backup saved");
    return file;
  }

  async swipe(name: string, by = -150) {
    const finger = await Finger.on(this.page);
    await finger.slide(await middleOf(this.row(name)), by, 0);
  }

  /** Holds a row until it lifts, and gives back the finger that is on it. */
  async lift(row: Locator) {
    const finger = await Finger.on(this.page);
    await finger.down(await middleOf(row));
    await this.page.getByTestId("lifted").waitFor();
    return finger;
  }

  async drop(finger: Finger) {
    await finger.up();
    await this.page.getByTestId("lifted").waitFor({ state: "detached" });
  }

  async drag(name: string, onto: string) {
    const distance = (await middleOf(this.row(onto))).y - (await middleOf(this.row(name))).y;
    const finger = await this.lift(this.row(name));
    await finger.moveBy(0, distance);
    await this.drop(finger);
  }

  async expectRows(names: string[]) {
    const firstLines = async () =>
      (await this.rows().allInnerTexts()).map((text) => text.split("\n")[0]);
    await expect.poll(firstLines).toEqual(names);
  }

  async expectFigures(figures: Partial<Figures>) {
    await this.goTo("Me");
    for (const [figure, id] of Object.entries(FIGURE_IDS)) {
      const value = figures[figure as keyof Figures];
      if (value === undefined) continue;
      await expect(this.page.getByTestId(id)).toHaveText(
        `${value}${figure === "completionPercent" ? "%" : ""}`,
      );
    }
  }
}
