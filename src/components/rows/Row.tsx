import type { ReactNode } from "react";
import { View } from "react-native";
import { Tappable } from "../buttons/Tappable";
import { Icon, type IconName } from "../icons/Icon";
import { RowText } from "./RowText";

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Makes it lead somewhere. */
  onPress?: () => void;
  /** Stands at the row's end. */
  children?: ReactNode;
}

const SHAPE = "min-h-row flex-row items-center gap-3 px-gutter py-2";

export function Row({ title, detail, icon, onPress, children }: Props) {
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <RowText title={title} detail={detail} />
      {children}
    </>
  );
  return onPress ? (
    <Tappable role="button" onPress={onPress} className={`${SHAPE} active:bg-tint`}>
      {content}
      <Icon name="chevron-right" />
    </Tappable>
  ) : (
    <View accessible className={SHAPE}>
      {content}
    </View>
  );
}
