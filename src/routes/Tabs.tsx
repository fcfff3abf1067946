import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { TabBar } from "../components/layout/TabBar";
import { useIsPlanOpen } from "../provider/usePlan";
import { WhileInSight } from "../provider/WhileInSight";
import { MeScreen } from "../screens/me/MeScreen";
import type { TabParams } from "../screens/navigation";
import { t } from "../translations";
import { deferred } from "./deferred";
import { Scene } from "./Scene";
import { useWarmUp } from "./useWarmUp";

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

const SCREENS = TABS.map(({ name }) => (
  <Tab.Screen key={name} name={name} component={name === "Me" ? MeScreen : deferred(name)} />
));

/** Text must wait too: a phone keeps the font that it first drew with. */
const OnceOpen = ({ children }: { children: ReactNode }) => useIsPlanOpen() && children;

function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const current = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <Scene>
      <OnceOpen>
        <WhileInSight inSight={current}>{children}</WhileInSight>
      </OnceOpen>
    </Scene>
  );
}

export function Tabs() {
  const ready = TABS.slice(0, 1 + useWarmUp(TABS.length - 1));
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !ready.some(({ name }) => name === route.name),
      })}
      screenLayout={({ route, children }) => <TabScene name={route.name}>{children}</TabScene>}
      tabBar={({ state, navigation }) => (
        <OnceOpen>
          <TabBar tabs={TABS} selected={state.index} onSelect={navigation.navigate} />
        </OnceOpen>
      )}
    >
      {SCREENS}
    </Tab.Navigator>
  );
}
