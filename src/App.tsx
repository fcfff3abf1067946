import "./theme/global.css";
import { preventAutoHideAsync } from "expo-splash-screen";
import { giveRolesTheirKeys } from "./components/access/keyboardRoles";
import { watchReducedMotion } from "./components/motion/reducedMotion";
import { startLaunch } from "./provider/launch";
import { Root } from "./routes/Root";
import { services } from "./services";

const launch = startLaunch(services);
void preventAutoHideAsync();
watchReducedMotion();
giveRolesTheirKeys();

export const App = () => <Root launch={launch} />;
