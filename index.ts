import { registerRootComponent } from "expo";
import { startApp } from "./src/App";

registerRootComponent(startApp());
