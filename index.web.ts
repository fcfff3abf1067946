import { registerRootComponent } from "expo";
import { startApp } from "./src/App";

const App = startApp();

// SQLite's worker starts only once this task ends. React then starts beside it, and not before it.
setTimeout(() => registerRootComponent(App));
