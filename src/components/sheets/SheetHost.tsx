import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { outOfReach } from "../access/outOfReach";
import { SheetPosition, useSheets } from "./present";

/** Draws sheets in the tree, since a file picker or share sheet won't open over a closing Modal. */
export function SheetHost({ children }: { children: ReactNode }) {
  // Sheets that were open before this host belong to screens that are gone, as after a crash.
  const [abandoned] = useState(useSheets.getState);
  const sheets = useSheets().filter(({ key }) => !abandoned.some((old) => old.key === key));
  const front = sheets.filter((sheet) => !sheet.leaving).at(-1);
  return (
    <View className="flex-1">
      <View role="main" className="flex-1" {...outOfReach(!!front)}>
        <SheetPosition value={front ? "behind" : "front"}>{children}</SheetPosition>
      </View>
      {sheets.map((sheet) => (
        <SheetPosition
          key={sheet.key}
          value={sheet === front ? "front" : sheet.leaving ? "leaving" : "behind"}
        >
          {sheet.content}
        </SheetPosition>
      ))}
    </View>
  );
}
