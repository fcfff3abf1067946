import * as fc from "fast-check";
import { readBackup } from "../../src/domain/backup/readBackup";
import type { Plan } from "../../src/domain/records";
import { nth } from "../support/arbitraries";
import { Finger, middleOf } from "../support/Finger";
import { rowsInView, type RowInView } from "../support/listView";
import { planOf } from "../support/plans";
import "../support/seed";
import { expect, test } from "./fixtures";

const PLAN = planOf({
  groups: Array(10).fill({}),
  courses: Array.from({ length: 50 }, (_, at) => ({
    title: `Course ${at + 1}${at % 4 === 1 ? ", whose title is long enough to take a second line" : ""}`,
    groupId: `g${1 + Math.floor(at / 5)}`,
    grade: at % 3 === 0 ? "A" : null,
  })),
});
const TAKEN = new Set(PLAN.courses.filter(({ grade }) => grade).map(({ title }) => title));

const namesIn = ({ groups, courses }: Plan) =>
  groups.flatMap(({ id, name }) => [
    name,
    ...courses.filter(({ groupId }) => groupId === id).map(({ title }) => title),
  ]);

const isGroup = (name: string) => name.startsWith("Group");

test("among scrolls, adds, deletes and Hide, every row lands where it was dropped", async ({
  student,
}) => {
  test.slow();
  const dice = fc.sample(fc.noBias(fc.nat()), 200);
  const anyOf = <T>(choices: T[]) => nth(choices, dice.pop()!);
  const list = student.planList();
  // What the list should hold, kept without the app's own code for moves.
  const names = namesIn(PLAN);
  let hiding = false;
  const shown = () => names.filter((name) => !hiding || !TAKEN.has(name));
  const groupOf = (name: string) => names.slice(0, names.indexOf(name) + 1).findLast(isGroup)!;
  const endOf = (group: string) =>
    [...names, "Group"].findIndex((name, at) => at > names.indexOf(group) && isGroup(name));
  const takeOut = (name: string) =>
    names.splice(names.indexOf(name), isGroup(name) ? endOf(name) - names.indexOf(name) : 1);
  const putBack = (at: number, taken: string[]) => names.splice(at, 0, ...taken);

  // Clear of the edges, where a drag would scroll, and of the notice.
  const inReach = () => rowsInView(list, 80);
  const anyRow = async (group: boolean) =>
    anyOf((await inReach()).filter(({ name }) => isGroup(name) === group));

  async function carry(row: RowInView, onto: RowInView) {
    const down = onto.top > row.top;
    const finger = await student.lift(student.row(row.name));
    // A lifted row follows the finger once that has gone 15 points.
    await finger.moveBy(0, down ? onto.bottom - row.bottom + 15 : onto.top - row.top - 15);
    await student.drop(finger);
    await expect(student.notice()).toContainText(`${row.name} is now`);
    return down;
  }

  async function dragCourse() {
    const row = await anyRow(false);
    const others = (await inReach()).filter(({ name }) => name !== row.name && name !== names[0]);
    const onto = anyOf(others);
    const down = await carry(row, onto);
    const taken = takeOut(row.name);
    const leader = down ? onto.name : shown()[shown().indexOf(onto.name) - 1];
    putBack(names.indexOf(leader) + 1, taken);
  }

  const scrollBy = (distance: number) => async () =>
    (await Finger.on(student.page)).slide(await middleOf(list), 0, -distance);

  const remove = (group: boolean) => async () => {
    const { name } = await anyRow(group);
    await student.swipe(name);
    await student.tap("Delete");
    await student
      .sheet()
      .getByRole("button", { name: /^Delete/ })
      .tap();
    await expect(student.notice()).toContainText(`Deleted ${name}`);
    takeOut(name);
  };

  async function hide() {
    hiding = !hiding;
    await student.toggle("Hide taken courses").tap();
    await expect(student.toggle("Hide taken courses")).toBeChecked({ checked: hiding });
  }

  const acts = {
    "scroll a little": scrollBy(170),
    "scroll on": scrollBy(400),
    "scroll further": scrollBy(420),
    "scroll back": scrollBy(-250),
    hide,
    "hide again": hide,
    "delete a course": remove(false),
    "delete a group": remove(true),
    async "add a course"() {
      const group = groupOf((await inReach())[0].name);
      const title = `Added ${dice.length}`;
      await student.tap(`Add course to ${group}`);
      await student.fillCourse({ title });
      await student.tap("Save");
      await student.row(title).waitFor();
      putBack(endOf(group), [title]);
    },
    async "drag a group"() {
      const row = await anyRow(true);
      const onto = anyOf((await inReach()).filter(({ name }) => groupOf(name) !== row.name));
      if (!onto) return;
      const [passed, down] = [groupOf(onto.name), await carry(row, onto)];
      const taken = takeOut(row.name);
      putBack(down ? endOf(passed) : names.indexOf(passed), taken);
    },
  };

  async function expectOrderInView() {
    const seen = (await rowsInView(list)).map(({ name }) => name);
    expect(seen.length).toBeGreaterThan(3);
    expect(seen).toEqual(shown().slice(shown().indexOf(seen[0])).slice(0, seen.length));
  }

  await student.restore(PLAN, "Plan");
  const all = Object.entries(acts);
  const [shuffled] = fc.sample(fc.shuffledSubarray(all, { minLength: all.length }), 1);
  await dragCourse();
  for (const [name, act] of shuffled) {
    await test.step(`${name}, then drag`, async () => {
      await act();
      await expectOrderInView();
      await dragCourse();
      await expectOrderInView();
    });
  }
  await student.reopen();
  expect(namesIn(readBackup((await student.backUp()).text).plan)).toEqual(names);
});
