import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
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
    <Pressable role="button" onPress={onPress} className={`${SHAPE} active:bg-tint`}>
      {content}
      <Icon name="chevron-right" />
    </Pressable>
  ) : (
    <View accessible className={SHAPE}>
      {content}
    </View>
  );
}
