import { byStreet, housePinId } from "@hailstep/domain";
import { chunk } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { pushAll } from "./Crew";
import type { Sample } from "./Crew";
import { KNOCKED, PINNED } from "./Knocks";

const STOPS_A_ROUTE = 20;

/** Each rep's unknocked pins, as a route for today and a draft for tomorrow. */
export async function seedRoutes({ admin, reps }: Sample): Promise<void> {
  const changes = reps.flatMap((rep) =>
    chunk(rep.houses.slice(KNOCKED, PINNED), STOPS_A_ROUTE).flatMap(
      (houses, day) => {
        const [first] = houses;
        if (!first) return [];
        const start = { lat: first.lat, lng: first.lng };
        const stops = houses.map((house) => ({
          ...house,
          id: housePinId(house),
        }));
        return admin.change("createRoute", {
          routeId: randomUUID(),
          name: `From ${first.address}`,
          assigneeId: rep.id,
          start,
          stops: byStreet(start, stops),
          isDraft: day > 0,
        });
      },
    ),
  );
  await pushAll(admin, changes);
}
