import type { StackNavigationOptions } from "@react-navigation/stack";

export const cardOptions = (reducedMotion: boolean): StackNavigationOptions => ({
  // "none" would turn off the swipe back, and have iOS destroy the views of the tabs.
  animation: reducedMotion ? "fade" : "default",
});
