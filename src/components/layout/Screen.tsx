import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../translations";
import { useArrivalFocus } from "../access/useArrivalFocus";
import { RoundButton } from "../buttons/RoundButton";
import { Mark } from "../drawings/Mark";
import { clearPlainNotice } from "../notices/notices";
import { FittedText } from "../text/FittedText";
import { COLUMN } from "./column";

interface FrameProps {
  header: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

function Frame({ header, onBack, children }: FrameProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onBack}
      className="flex-1 bg-canvas"
      style={{ paddingTop: Math.max(top, 12) + 4 }}
    >
      <View style={COLUMN} className="mb-2 min-h-round flex-row items-center">
        {header}
      </View>
      {children}
    </View>
  );
}

interface TabProps {
  title: string;
  /** Puts the mark before the title. */
  marked?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

/** A screen at the top level, under a big title. */
export function Screen({ title, marked, action, children }: TabProps) {
  const header = (
    <>
      {marked && (
        <View className="-ml-0.5 mr-1.5">
          <Mark size={42} />
        </View>
      )}
      <FittedText variant="title" level={1} most={1.2} className="flex-1">
        {title}
      </FittedText>
      {action}
    </>
  );
  return <Frame header={header}>{children}</Frame>;
}

interface StackedProps {
  title: string;
  onBack: () => void;
  children: ReactNode;
}

/** A screen that opens on top of the tabs. */
export function StackedScreen({ title, onBack, children }: StackedProps) {
  const heading = useArrivalFocus();
  useEffect(() => clearPlainNotice(), []);
  const header = (
    <>
      <RoundButton label={t("common.back")} icon="arrow-left" onPress={onBack} />
      <FittedText ref={heading} variant="section" level={1} most={1.4} className="ml-3 flex-1">
        {title}
      </FittedText>
    </>
  );
  return (
    <Frame header={header} onBack={onBack}>
      {children}
    </Frame>
  );
}
