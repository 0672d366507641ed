import { mapValues, randomInt } from "es-toolkit";
import { LOOPBACK, listen } from "./Listen";

export const DEV_PORTS = {
  metro: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9329,
  smtp: 1025,
  inbox: 1080,
  media: 8091,
  weather: 8092,
  basemap: 8093,
};
export type Ports = typeof DEV_PORTS;

export async function requireFree(ports: Ports, host: string): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const probe = await listen(undefined, port, host).catch(() => {
      throw new Error(`Port ${port} (${name}) is busy: stop what is using it.`);
    });
    await probe.stop();
  }
}

/**
 * A free run of ports, so that tests can run beside `npm run dev`. It lies
 * below the range from which outgoing connections take theirs.
 */
export async function freePorts(tries = 20): Promise<Ports> {
  let next = 20_000 + randomInt(600) * 20;
  const ports = mapValues(DEV_PORTS, () => next++);
  try {
    await requireFree(ports, LOOPBACK);
    return ports;
  } catch (error) {
    if (tries === 0) throw error;
    return freePorts(tries - 1);
  }
}
