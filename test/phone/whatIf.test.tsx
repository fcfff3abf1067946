import { screen, waitFor } from "@testing-library/react-native";
import { onDisk } from "../support/openStore";
import { planOf } from "../support/plans";
import { expectSpoken, launch, tap, type } from "./onPhone";

test("a tried grade is spoken, and only the goal reaches the database", async () => {
  const plan = planOf({ courses: [{ grade: "A" }, { title: "Ethics", status: "in_progress" }] });
  await launch(plan);
  await tap(/Open What if$/);
  await type("Your goal", "4.5");
  expectSpoken("Your scale tops out at 4.00. Set a goal up to that.");
  await type("Your goal", "3,5");
  await tap("Raise the goal");
  await waitFor(() => expect(screen.getByTestId("goal-this-term")).toHaveTextContent("3.10"));

  await tap("Try a grade for Ethics");
  await tap("A-");
  expectSpoken("With these grades, 3.84, Goal met, 4.00 now");
  expect((await onDisk()).plan).toEqual({
    ...plan,
    preferences: { ...plan.preferences, goalGpa: 3.55 },
  });
});
