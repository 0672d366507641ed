import { range } from "es-toolkit";
import { randomUUID } from "node:crypto";
import { box } from ".";
import { pushAll } from "../../dev/sample/Crew";

/** Elm St has 30 numbers to a block from 101 on, with its odd side to the south. */
export const house = (number) => ({
  address: `${number} Elm St`,
  lat:
    35.4675 + Math.floor((number - 101) / 30) / 1e3 + (number % 2 ? 0 : 3e-4),
  lng: -97.5164 + ((number - 101) % 30) * 0.00022,
});

/** A company whose rep has these first houses of Elm St pinned in a territory. */
export async function addStreet(backend, count) {
  const company = await backend.addCompany();
  const { owner } = company;
  const rep = await company.addMember();
  await company.addTerritory(box(35.4, -97.6, 35.5, -97.4), [rep.id]);
  const stops = range(101, 101 + count).map((number) => ({
    id: randomUUID(),
    ...house(number),
  }));
  await pushAll(
    owner,
    stops.map(({ id, ...door }) =>
      owner.change("dropPin", { pinId: id, ...door }),
    ),
  );
  const assignRoute = () =>
    owner.save("createRoute", {
      routeId: randomUUID(),
      name: "Elm walk",
      assigneeId: rep.id,
      start: { lat: stops[0].lat, lng: stops[0].lng },
      stops,
    });
  return { company, rep, stops, assignRoute };
}

export const nextStop = (page) =>
  page.getByRole("region", { name: "Next stop" }).getByRole("heading");
