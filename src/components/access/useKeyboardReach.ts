import type { ViewProps } from "react-native";

/** Props that keep a keyboard off a control that a sheet covers. Only Android needs any. */
export const useKeyboardReach = (): Pick<ViewProps, "accessible" | "focusable"> => ({});
