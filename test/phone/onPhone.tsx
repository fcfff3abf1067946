// The whole app with the phone's own modules and services, on real SQL. Importing this sets it up.
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { AccessibilityInfo, Platform } from "react-native";
import type { Plan } from "../../src/domain/records";
import { startLaunch } from "../../src/provider/launch";
import { Root } from "../../src/routes/Root";
import { services } from "../../src/services";
import { loadFonts } from "../../src/theme/fonts";
import { phone } from "../doubles/expoFiles";
import { disk } from "../doubles/expoSqlite";
import { openSqlite } from "../support/openStore";
import { applyClasses } from "./nativeStyles";

configure({ asyncUtilTimeout: 10_000 });
jest.useFakeTimers();

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export const find = (name: string | RegExp, role = "button") => screen.findByRole(role, { name });

/** A press with no place, so never half of a double tap. */
export async function tap(name: string | RegExp, role = "button") {
  const control = await find(name, role);
  await act(async () => void fireEvent.press(control, { nativeEvent: {} }));
}

export const goTo = (tab: string) => tap(tab, Platform.OS === "ios" ? "button" : "tab");

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

export async function expectGpa(gpa: string) {
  await goTo("Me");
  await waitFor(() => expect(screen.getByTestId("stat-gpa")).toHaveTextContent(gpa));
}

export const expectSpoken = (text: string) =>
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(text, {
    queue: true,
  });

const FEEDBACK = {
  lift: [Haptics.impactAsync, "long-press"],
  saved: [Haptics.notificationAsync, "confirm"],
} as const;

/** Each phone gets its own kind of feedback, and none of the other's. */
export function expectFelt(feedback: keyof typeof FEEDBACK, times: number) {
  const [onIos, onAndroid] = FEEDBACK[feedback];
  const androidCalls = jest.mocked(Haptics.performAndroidHapticsAsync).mock.calls;
  expect({
    ios: jest.mocked(onIos).mock.calls.length,
    android: androidCalls.filter(([kind]) => kind === onAndroid).length,
  }).toEqual({ ios: 0, android: 0, [Platform.OS]: times });
}

export async function launch(plan?: Plan) {
  if (plan) await openSqlite(plan);
  render(<Root launch={startLaunch(services)} />);
  await screen.findByTestId("stat-gpa");
}

beforeEach(() => {
  applyClasses();
  loadFonts();
  disk.wipe();
  phone.reset();
  jest.clearAllMocks();
});

// NativeWind logs when a change of class makes it remount a view.
const complaints = [jest.spyOn(console, "error"), jest.spyOn(console, "log")];

afterEach(async () => {
  await wait(5000);
  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});
