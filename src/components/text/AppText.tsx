import type { Ref } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "../../theme/colors";
import { TYPE, type TypeVariant } from "../../theme/tokens";

export interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorName;
  /** Makes it a heading of this rank. */
  level?: 1 | 2 | 3;
  ref?: Ref<Text>;
}

export function AppText({
  variant = "body",
  color = "ink",
  level,
  className = "",
  ...rest
}: AppTextProps) {
  return (
    <Text
      className={`font-${TYPE[variant].font} text-${variant} text-${color} ${className}`}
      {...(level && { role: "heading", "aria-level": level })}
      {...rest}
    />
  );
}
