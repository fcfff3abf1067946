import type { StackNavigationOptions } from "@react-navigation/stack";

export const cardOptions = (): StackNavigationOptions => ({
  // Without it, a browser lets the card grow and nothing scrolls.
  cardStyle: { flex: 1 },
  // A browser would lay a detached screen out again on the way back.
  detachPreviousScreen: false,
});
