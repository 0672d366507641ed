import type { ReactNode } from "react";
import type { Services } from "./src/lib/Services";
import { Navigation } from "./src/navigation/Navigation";
import { AppProviders } from "./src/providers";

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <Navigation />
    </AppProviders>
  );
}
