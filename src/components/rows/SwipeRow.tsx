import { createContext, useContext, useMemo, useRef, useState, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { t } from "../../translations";
import { Tappable } from "../buttons/Tappable";
import { Icon } from "../icons/Icon";
import { FittedText } from "../text/FittedText";
import { ACTION_WORDS, type RowActions } from "./RowActions";

const BUTTONS = [
  { name: "edit", icon: "pencil", width: 72, face: "bg-tint", color: "ink" },
  { name: "remove", icon: undefined, width: 112, face: "bg-brand", color: "white" },
  { name: "delete", icon: "trash-can", width: 72, face: "bg-brand", color: "white" },
] as const;

/** The library's own spring creeps on for a second after it seems to have stopped. */
const SPRING = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 1e-5 };

const CloseOthers = createContext<(row: SwipeableMethods | null) => void>(() => undefined);

/** Of the SwipeRows inside it, one is open at most. */
export function SwipeGroup({ children }: { children: ReactNode }) {
  const last = useRef<SwipeableMethods>(null);
  const [closeOthers] = useState(() => (row: SwipeableMethods | null) => {
    if (last.current !== row) last.current?.close();
    last.current = row;
  });
  return <CloseOthers value={closeOthers}>{children}</CloseOthers>;
}

/** It needs a background, to cover the actions. */
interface Props extends Omit<ViewProps, "children"> {
  actions: RowActions;
  disabled?: boolean;
  /** Its controls must rest while it is swiped, since a mouse ends a swipe with a click. */
  children: (swiped: boolean) => ReactNode;
}

/** Swipes left to show Edit, and Delete or Remove. */
export function SwipeRow({ actions, disabled, children, ...view }: Props) {
  const row = useRef<SwipeableMethods>(null);
  const closeOthers = useContext(CloseOthers);
  const [swiped, setSwiped] = useState(false);
  const buttons = BUTTONS.filter(({ name }) => actions[name]);
  const close = () => row.current?.close();

  // The library rebuilds its gestures when these change.
  const events = useMemo(
    () => ({
      onSwipeableOpenStartDrag() {
        closeOthers(row.current);
        setSwiped(true);
      },
      onSwipeableClose: () => setSwiped(false),
    }),
    [closeOthers],
  );

  // Their room is measured as a swipe starts. The buttons exist only while they can be seen.
  const renderButtons = () => (
    <View
      className="flex-row"
      style={{ width: buttons.reduce((sum, { width }) => sum + width, 0) }}
    >
      {swiped &&
        buttons.map(({ name, icon, width, face, color }) => (
          <Tappable
            key={name}
            role="button"
            onPress={() => {
              close();
              actions[name]?.();
            }}
            style={{ width }}
            className={`items-center justify-center px-1 active:opacity-80 ${face}`}
          >
            {icon && <Icon name={icon} color={color} size={22} />}
            <FittedText variant="label" color={color} most={1.3} className="text-center">
              {t(ACTION_WORDS[name])}
            </FittedText>
          </Tappable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      enabled={!disabled}
      overshootRight={false}
      animationOptions={SPRING}
      renderRightActions={renderButtons}
      {...events}
    >
      <View {...view}>{children(swiped)}</View>
      {swiped && (
        <Tappable
          role="button"
          aria-label={t("common.hideActions")}
          onPress={close}
          className="absolute inset-0"
        />
      )}
    </Swipeable>
  );
}
