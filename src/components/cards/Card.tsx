import { View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  /** A feature card, which holds white and gold. */
  deep?: boolean;
}

export function Card({ deep, className = "", ...rest }: Props) {
  const ground = deep ? "bg-deep" : "bg-card";
  return <View className={`overflow-hidden rounded-card ${ground} ${className}`} {...rest} />;
}
