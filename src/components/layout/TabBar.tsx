import { Pressable, View } from "react-native";
import { Icon, type IconName } from "../icons/Icon";
import { FittedText } from "../text/FittedText";
import { BottomBar } from "./BottomBar";

export interface Tab<Name> {
  name: Name;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
}

interface Props<Name> {
  tabs: readonly Tab<Name>[];
  selected: number;
  onSelect: (name: Name) => void;
}

export function TabBar<Name extends string>({ tabs, selected, onSelect }: Props<Name>) {
  return (
    <BottomBar>
      <View role="tablist" className="w-full max-w-column flex-row self-center px-2">
        {tabs.map(({ name, label, icon, selectedIcon }, at) => {
          const on = at === selected;
          return (
            <Pressable
              key={name}
              role="tab"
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
            </Pressable>
          );
        })}
      </View>
    </BottomBar>
  );
}
