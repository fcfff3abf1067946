import { registerRootComponent } from "expo";
import { InteractionManager } from "react-native";
import { startApp } from "./src/App";

const App = startApp();

// SQLite's worker starts only once this task ends. React then starts beside it, and not before it.
setTimeout(() => registerRootComponent(App));

// Lists draw more rows when the browser is idle, which it never is while a finger holds a row.
// With a deadline they use a timer instead.
InteractionManager.setDeadline(16);
