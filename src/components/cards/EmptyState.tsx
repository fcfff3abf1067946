import type { ReactNode } from "react";
import { View } from "react-native";
import { Drawing, type Scene } from "../drawings/Drawing";
import { AppText } from "../text/AppText";
import { Card } from "./Card";

interface Props {
  scene: Scene;
  title: string;
  body: string;
  /** What to do next. */
  children: ReactNode;
}

export function EmptyState({ scene, title, body, children }: Props) {
  return (
    <Card>
      <View className="items-center bg-deep">
        <Drawing scene={scene} />
      </View>
      <View className="gap-2 p-gutter">
        <AppText variant="section" level={2}>
          {title}
        </AppText>
        <AppText color="muted" className="mb-2">
          {body}
        </AppText>
        {children}
      </View>
    </Card>
  );
}
