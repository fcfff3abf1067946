import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { Platform } from "react-native";
import { useReducedMotion } from "../components/motion/reducedMotion";
import { rootNavigation, type StackParams } from "../screens/navigation";
import { usePalette } from "../theme/PaletteScope";
import { deferred } from "./deferred";
import { Scene } from "./Scene";
import { Tabs } from "./Tabs";

const Stack = createStackNavigator<StackParams>();

const NAMES = [
  "Breakdown",
  "CourseEdit",
  "GroupEdit",
  "SemesterEdit",
  "LetterEdit",
  "Degree",
  "WhatIf",
  "Import",
  "ImportReview",
  "Help",
  "About",
] as const;
const SCREENS = NAMES.map((name) => (
  <Stack.Screen key={name} name={name} component={deferred(name)} />
));

export function Routes() {
  const { canvas } = usePalette();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );

  return (
    <NavigationContainer ref={rootNavigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // Without it, a browser lets the card grow and nothing scrolls.
          cardStyle: { flex: 1 },
          // A browser would lay a detached screen out again on the way back.
          detachPreviousScreen: Platform.OS !== "web",
          ...(reducedMotion && { animation: "none" }),
        }}
        screenLayout={({ children }) => <Scene>{children}</Scene>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
