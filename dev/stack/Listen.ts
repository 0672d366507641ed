import { once } from "node:events";
import { createServer } from "node:http";
import type { RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

export const LOOPBACK = "127.0.0.1";

export type Running = { stop(): Promise<void> };
export type Listening = Running & { address: string; port: number };

/** Serves HTTP: by default on loopback, at any free port. */
export async function listen(
  listener: RequestListener | undefined,
  wantedPort = 0,
  host = LOOPBACK,
): Promise<Listening> {
  const server = createServer(listener).listen(wantedPort, host);
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return {
    address: `http://${host}:${port}`,
    port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
