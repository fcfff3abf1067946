import "./theme/global.css";
import { preventAutoHideAsync } from "expo-splash-screen";
import { giveRolesTheirKeys } from "./components/access/keyboardRoles";
import { watchReducedMotion } from "./components/motion/reducedMotion";
import { startLaunch } from "./provider/launch";
import { Root } from "./routes/Root";
import { services } from "./services";
import { loadFonts } from "./theme/fonts";

/** Starts all that can run before React does, and gives the root component. */
export function startApp() {
  const launch = startLaunch(services);
  loadFonts();
  void preventAutoHideAsync();
  watchReducedMotion();
  giveRolesTheirKeys();

  return function App() {
    return <Root launch={launch} />;
  };
}
