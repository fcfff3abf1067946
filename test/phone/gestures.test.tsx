import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, View } from "react-native";
import { State, type PanGesture } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { measure } from "react-native-reanimated";
import { onDisk } from "../support/openStore";
import { planOf } from "../support/plans";
import { find, goTo, launch, tap, wait } from "./onPhone";

// Jest lays nothing out, so these tests give the libraries the measures that a phone would.
jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  measure: jest.fn(),
}));

type Element = ReturnType<typeof screen.getByText>;

const [WIDTH, HEIGHT, ROW, ACTIONS] = [358, 600, 60, 144];

const PLAN = planOf({
  groups: [{ name: "Core" }, { name: "Major" }],
  semesters: [{}, {}],
  courses: [
    { title: "Art", groupId: "g1", semesterId: "s1" },
    { title: "Biology", groupId: "g1", semesterId: "s1" },
    { title: "Civics", groupId: "g2", semesterId: "s2", alsoGroupIds: ["g1"] },
  ],
});

const rowsOf = (title: string) =>
  screen.findAllByRole("button", { name: new RegExp(`^${title}, `) });

function closest(element: Element, test: (props: Element["props"]) => unknown): Element {
  return test(element.props) ? element : closest(element.parent!, test);
}

const layOut = (element: Element, y: number, height: number) =>
  fireEvent(element, "layout", { nativeEvent: { layout: { x: 0, y, width: WIDTH, height } } });

/** Moves a finger along the nearest pan gesture that goes that way, a frame for each step. */
async function pan(from: Element, axis: "X" | "Y", distance: number) {
  const detector = closest(from, ({ gesture }) => gesture?.config[`activeOffset${axis}Start`]);
  const at = (share: number) => ({ [`translation${axis}`]: share * distance, velocityX: 0 });
  const frames = DeviceEventEmitter.addListener("onGestureHandlerEvent", () =>
    jest.advanceTimersByTime(50),
  );
  await act(async () =>
    fireGestureHandler<PanGesture>(detector.props.gesture, [
      { state: State.BEGAN, ...at(0) },
      ...[0, 0.25, 0.5, 0.75, 1, 1].map((share) => ({ state: State.ACTIVE, ...at(share) })),
      { state: State.END, ...at(1) },
    ]),
  );
  frames.remove();
  await wait(1000);
}

async function swipe(row: Element) {
  layOut(row, 0, ROW);
  for (const pageX of [0, 0, WIDTH - ACTIONS])
    jest.mocked(measure).mockReturnValueOnce({ pageX, pageY: 0, x: 0, y: 0, width: 0, height: 0 });
  await pan(row, "X", -ACTIONS);
}

async function drag(listId: string, title: string, rows: number) {
  const list = await screen.findByTestId(listId);
  layOut(list, 0, HEIGHT);
  layOut(
    closest(list, (props) => props.onLayout && !props.data),
    0,
    HEIGHT,
  );
  fireEvent(list, "contentSizeChange", WIDTH, HEIGHT);
  const cells = list.findAll(
    ({ type, props }: Element) => typeof type === "string" && props.cellKey,
  );
  for (const [at, cell] of cells.entries()) {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_, found) => found(0, at * ROW, WIDTH, ROW));
    layOut(cell, at * ROW, ROW);
  }

  const [row] = await rowsOf(title);
  fireEvent(row, "longPress");
  expect(screen.getByTestId(listId)).toHaveProp("scrollEnabled", false);
  await wait(100);
  await pan(row, "Y", rows * ROW);
  expect(screen.getByTestId(listId)).toHaveProp("scrollEnabled", true);
  return row;
}

const stored = async (title: string) =>
  (await onDisk()).plan.courses.find((course) => course.title === title);

test("a swipe deletes a course, and only removes a shared one from its other group", async () => {
  await launch(PLAN);
  await goTo("Plan");
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  await swipe(await find(/^Art, /));
  await tap("Delete");
  await tap("Delete course");
  await screen.findByText("Deleted Art");
  expect(await stored("Art")).toBeUndefined();

  await swipe((await rowsOf("Civics"))[0]);
  expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
  await tap("Remove from this group");
  await wait(1000);
  expect(await stored("Civics")).toMatchObject({ groupId: "g2", alsoGroupIds: [] });
});

test("a course is dropped in another group, as a new view that carries no old shift", async () => {
  await launch(PLAN);
  await goTo("Plan");
  const lifted = await drag("plan-list", "Art", 5);
  await screen.findByText("Art is now 2 of 2 in Major");
  expect((await rowsOf("Art")).includes(lifted)).toBe(false);
  expect(await stored("Art")).toMatchObject({ groupId: "g2" });
});

test("a course changes semester by a drop, and by a screen reader's action", async () => {
  await launch(PLAN);
  await goTo("Semesters");
  await drag("semester-list", "Biology", 2);
  await screen.findByText("Biology is now in Fall 2025");
  expect(await stored("Biology")).toMatchObject({ semesterId: "s2" });

  const nativeEvent = { actionName: "moveEarlier" };
  fireEvent(await find(/^Civics, /), "accessibilityAction", { nativeEvent });
  await screen.findByText("Civics is now in Fall 2024");
  await tap("Undo");
  await screen.findByText("Change undone");
  expect(await stored("Civics")).toMatchObject({ semesterId: "s2" });
});

test("an edit redraws only the rows that it changes", async () => {
  await launch(PLAN);
  await goTo("Plan");
  // A row makes its actions anew each time that it is drawn.
  const actions = () =>
    Promise.all(
      ["Art", "Core", "Biology", "Major"].map(
        async (name) => (await rowsOf(name))[0].props.accessibilityActions,
      ),
    );
  const before = await actions();
  await tap(/^Grade Art/);
  await tap("A");
  await screen.findByText("Art graded A");
  await wait(1000);
  expect((await actions()).map((now, at) => now !== before[at])).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
