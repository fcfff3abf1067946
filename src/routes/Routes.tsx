import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { useReducedMotion } from "../components/motion/reducedMotion";
import { AboutScreen } from "../screens/about/AboutScreen";
import { BreakdownScreen } from "../screens/breakdown/BreakdownScreen";
import { CourseEditScreen } from "../screens/courseEdit/CourseEditScreen";
import { DegreeScreen } from "../screens/degree/DegreeScreen";
import { GroupEditScreen } from "../screens/groupEdit/GroupEditScreen";
import { HelpScreen } from "../screens/help/HelpScreen";
import { ImportReviewScreen } from "../screens/import/ImportReviewScreen";
import { ImportRowScreen } from "../screens/import/ImportRowScreen";
import { ImportScreen } from "../screens/import/ImportScreen";
import { LetterEditScreen } from "../screens/letterEdit/LetterEditScreen";
import type { StackParams } from "../screens/navigation";
import { SemesterEditScreen } from "../screens/semesterEdit/SemesterEditScreen";
import { WhatIfScreen } from "../screens/whatIf/WhatIfScreen";
import { usePalette } from "../theme/PaletteScope";
import { cardOptions } from "./cardOptions";
import { sceneLayout } from "./Scene";
import { Tabs } from "./Tabs";

const Stack = createStackNavigator<StackParams>();

/** Metro runs a module where it is first used, so `getComponent` keeps a screen out of the start. */
export function Routes() {
  const { canvas } = usePalette();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }),
    [canvas],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, ...cardOptions(reducedMotion) }}
        screenLayout={sceneLayout}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Breakdown" getComponent={() => BreakdownScreen} />
        <Stack.Screen name="CourseEdit" getComponent={() => CourseEditScreen} />
        <Stack.Screen name="GroupEdit" getComponent={() => GroupEditScreen} />
        <Stack.Screen name="SemesterEdit" getComponent={() => SemesterEditScreen} />
        <Stack.Screen name="LetterEdit" getComponent={() => LetterEditScreen} />
        <Stack.Screen name="Degree" getComponent={() => DegreeScreen} />
        <Stack.Screen name="WhatIf" getComponent={() => WhatIfScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="ImportReview" getComponent={() => ImportReviewScreen} />
        <Stack.Screen name="ImportRow" getComponent={() => ImportRowScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
