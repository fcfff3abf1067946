import type { ComponentProps } from "react";
import { View } from "react-native";
import { Button } from "../../components/buttons/Button";
import { BottomBar } from "../../components/layout/BottomBar";
import { COLUMN } from "../../components/layout/column";

/** The screen's one main action. */
export function ActionBar(button: ComponentProps<typeof Button>) {
  return (
    <BottomBar>
      <View style={COLUMN} className="pt-3">
        <Button {...button} />
      </View>
    </BottomBar>
  );
}
