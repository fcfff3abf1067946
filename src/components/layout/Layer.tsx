import { View, type ViewProps } from "react-native";

// In a browser, a covered layer keeps its layout, undrawn and out of the Tab key's reach.
const SEALED = "absolute inset-0 web:[contain:strict]";
const COVERED = `${SEALED} web:[content-visibility:hidden]`;

/** One of several views that fill the same place. Uncovering it costs little. */
export function Layer({ covered, ...view }: ViewProps & { covered: boolean }) {
  return <View {...view} className={covered ? COVERED : SEALED} />;
}
