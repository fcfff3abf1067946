import { memo } from "react";
import { Platform, View } from "react-native";
import { Tappable } from "../buttons/Tappable";
import { Icon, type IconName } from "../icons/Icon";
import { FittedText } from "../text/FittedText";
import { BottomBar } from "./BottomBar";

interface Tab {
  name: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface Props {
  tabs: readonly Tab[];
  selected: number;
  onSelect: (name: string) => void;
}

const TabButton = memo(function TabButton(tab: Tab & { on: boolean } & Pick<Props, "onSelect">) {
  const { name, label, icon, selectedIcon, on, onSelect } = tab;
  return (
    <Tappable
      // VoiceOver has no trait for a tab.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={label}
      aria-selected={on}
      onPress={() => onSelect(name)}
      className="flex-1 items-center gap-0.5 rounded-button pb-1 pt-2 active:opacity-60"
    >
      <View
        className={`h-7.5 w-14 items-center justify-center rounded-full ${on ? "bg-brand" : "bg-card"}`}
      >
        <Icon name={on ? selectedIcon : icon} color={on ? "white" : "muted"} size={22} />
      </View>
      <FittedText variant="tag" color={on ? "ink" : "muted"} most={1.25}>
        {label}
      </FittedText>
    </Tappable>
  );
});

export function TabBar({ tabs, selected, onSelect }: Props) {
  return (
    <BottomBar>
      <View role="tablist" className="w-full max-w-column flex-row self-center px-2">
        {tabs.map((tab, at) => (
          <TabButton key={tab.name} {...tab} on={at === selected} onSelect={onSelect} />
        ))}
      </View>
    </BottomBar>
  );
}
