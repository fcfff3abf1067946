import { registerRootComponent } from "expo";
import { InteractionManager } from "react-native";
import { startApp } from "./src/App";
import { isSecondTap } from "./src/components/buttons/doubleTap";

const App = startApp();

// SQLite's worker starts only once this task ends. React then starts beside it, and not before it.
setTimeout(() => registerRootComponent(App));

// Lists draw more rows when the browser is idle, which it never is while a finger holds a row.
// With a deadline they use a timer instead.
InteractionManager.setDeadline(16);

// The second half of a double tap presses nothing, but a browser would still move the focus.
addEventListener("mousedown", (event) => isSecondTap(event) && event.preventDefault(), true);
