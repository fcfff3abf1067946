import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { TabBar } from "../components/layout/TabBar";
import { WhileInSight } from "../provider/WhileInSight";
import { MeScreen } from "../screens/me/MeScreen";
import type { TabParams } from "../screens/navigation";
import { deferred } from "./deferred";
import { Scene } from "./Scene";
import { TABS } from "./tabList";
import { useWarmUp } from "./useWarmUp";

const Tab = createBottomTabNavigator<TabParams>();

const SCREENS = TABS.map(({ name }) => (
  <Tab.Screen key={name} name={name} component={name === "Me" ? MeScreen : deferred(name)} />
));

function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const current = useNavigationState((state) => state.routes[state.index]?.name === name);
  return (
    <Scene>
      <WhileInSight inSight={current}>{children}</WhileInSight>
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
        <TabBar tabs={TABS} selected={state.index} onSelect={navigation.navigate} />
      )}
    >
      {SCREENS}
    </Tab.Navigator>
  );
}
