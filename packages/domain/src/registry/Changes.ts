import type { z } from "zod";
import type { Change } from "../core";
import { dealChanges } from "../deals";
import { evidenceChanges } from "../evidence";
import { followUpChanges } from "../followUps";
import { photoChanges } from "../photos";
import { pinChanges } from "../pins";
import { routeChanges } from "../routes";
import { visitChanges } from "../visits";
import { weatherChanges } from "../weather";

export const changes = {
  ...dealChanges,
  ...evidenceChanges,
  ...followUpChanges,
  ...photoChanges,
  ...pinChanges,
  ...routeChanges,
  ...visitChanges,
  ...weatherChanges,
};
export type ChangeName = keyof typeof changes;
export type Payload<N extends ChangeName> = z.input<
  (typeof changes)[N]["schema"]
>;

export const changesByName: ReadonlyMap<string, Change> = new Map<
  string,
  Change
>(Object.entries(changes));
