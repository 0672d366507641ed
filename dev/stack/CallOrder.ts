import { subscribe } from "node:diagnostics_channel";
import type { ServerResponse } from "node:http";

/**
 * With all functions in one process, the emulator names the next one on a pipe,
 * and sends its request on a socket. A socket that is already open may be read
 * first, which runs the wrong function. A new one has to be accepted first.
 */
export function closeConnectionsAfterEachCall(): void {
  subscribe("http.server.request.start", (started) => {
    const { response } = started as { response: ServerResponse };
    response.setHeader("Connection", "close");
  });
}
