import { registerRootComponent } from "expo";
import { App } from "./App";
import type { Services } from "./src/lib/Services";
import { drainInBackground } from "./src/lib/sync/Drain";

/** The last line of every entry point. */
export function startApp(services: Services): void {
  drainInBackground(services);
  registerRootComponent(() => <App services={services} />);
}
