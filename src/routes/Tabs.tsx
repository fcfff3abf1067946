import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { TabBar } from "../components/layout/TabBar";
import { MeScreen } from "../screens/me/MeScreen";
import type { TabParams } from "../screens/navigation";
import { PlanScreen } from "../screens/plan/PlanScreen";
import { SemestersScreen } from "../screens/semesters/SemestersScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { MOTION } from "../theme/tokens";
import { t } from "../translations";
import { sceneLayout } from "./Scene";

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: "Me", label: t("me.title"), icon: "account-outline", selectedIcon: "account" },
  {
    name: "Plan",
    label: t("plan.title"),
    icon: "view-agenda-outline",
    selectedIcon: "view-agenda",
  },
  {
    name: "Semesters",
    label: t("semesters.title"),
    icon: "calendar-blank-outline",
    selectedIcon: "calendar-blank",
  },
  { name: "Settings", label: t("settings.title"), icon: "cog-outline", selectedIcon: "cog" },
] as const;

function PreloadingTabBar({ state, navigation }: BottomTabBarProps) {
  // Once Me's charts have swept, and one at a time, so that a tap never waits for all of them.
  useEffect(() => {
    const timers = TABS.map(({ name }, at) =>
      // Preloading the tab in use would wipe its params.
      setTimeout(
        () => at !== navigation.getState().index && navigation.preload(name),
        at * MOTION.sweep,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);

  return <TabBar tabs={TABS} selected={state.index} onSelect={navigation.navigate} />;
}

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={sceneLayout}
      tabBar={(bar) => <PreloadingTabBar {...bar} />}
    >
      <Tab.Screen name="Me" component={MeScreen} />
      <Tab.Screen name="Plan" getComponent={() => PlanScreen} />
      <Tab.Screen name="Semesters" getComponent={() => SemestersScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
