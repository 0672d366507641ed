import { randomUUID } from "node:crypto";
import { pushAll } from "./Crew";
import type { Sample } from "./Crew";

export async function seedWatchArea({ admin }: Sample): Promise<void> {
  const city = { name: "Oklahoma City, OK", lat: 35.4676, lng: -97.5164 };
  await pushAll(admin, [
    admin.change("saveWatchArea", { ...city, id: randomUUID(), miles: 50 }),
  ]);
}
