import { insert, newPin } from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import { box } from "../../../test/TestServer";
import { userRef } from "../../core";
import { commitRows } from "../../rows";
import { NOW, startTestWeather } from "./TestWeather";

// The sample storm of the last hour lies here, and that of two days ago in town.
const UNDER_TODAY = { lat: 35.64, lng: -97.75 };
const CITY = { name: "Oklahoma City", lat: 35.47, lng: -97.52, miles: 30 };

let weather;
beforeEach(async () => (weather = await startTestWeather()));
afterEach(() => weather.stop());

const watch = (phone, circle) =>
  phone.save("saveWatchArea", { id: randomUUID(), ...circle });
const told = () =>
  Object.fromEntries(
    weather.pushes.map(({ userId, message }) => [
      userId,
      message.content.touched,
    ]),
  );

test("a new storm in a watch area is told once to each person, mailed to admins, and backfill to nobody", async () => {
  const company = await weather.addCompany();
  const [rep, keen, quiet] = [
    await company.addMember(),
    await company.addMember(),
    await company.addMember("admin"),
  ];
  await userRef(weather.db, keen.id).update({
    stormMail: true,
    language: "es",
  });
  await userRef(weather.db, quiet.id).update({ stormAlerts: false });
  await watch(company.owner, CITY);
  await watch((await weather.addCompany()).owner, { ...CITY, miles: 5 });

  await weather.ingest();
  weather.files["260508_rpts_filtered.csv"] =
    "Time,Size,Location,County,State,Lat,Lon,Comments\n1430,175,Piedmont,Canadian,OK,35.64,-97.75,(OUN)\n";
  await weather.ingest();
  weather.advance(22 * 3_600_000);
  await weather.ingest();

  expect(weather.pushes.map(({ userId }) => userId).sort()).toEqual(
    [company.owner.id, rep.id, keen.id].sort(),
  );
  expect(
    Object.fromEntries(weather.mail.map(({ to, subject }) => [to, subject])),
  ).toEqual({
    [company.owner.email]: "Hail up to 1.25 in near Piedmont, OK",
    [keen.email]: "Granizo de hasta 1.25 pulg. cerca de Piedmont, OK",
  });
  expect(weather.mail).toHaveLength(2);
});

test("a territory or a past customer under a storm alerts those who can see it", async () => {
  const [first, second] = [
    await weather.addCompany(),
    await weather.addCompany(),
  ];
  const [inside, outside] = [await first.addMember(), await first.addMember()];
  await first.addTerritory(box(35.63, -97.76, 35.65, -97.74), [inside.id]);
  await first.addTerritory(box(35.66, -97.86, 35.68, -97.84), [outside.id]);
  const [seller, other] = [await second.addMember(), await second.addMember()];
  const pin = (createdBy, wasCustomer) =>
    insert(
      "pins",
      newPin({
        ...UNDER_TODAY,
        id: randomUUID(),
        workspaceId: second.id,
        address: null,
        territoryId: null,
        territoryIds: [],
        createdAt: NOW.toISOString(),
        createdBy,
        wasCustomer,
      }),
    );
  await commitRows(second.target, async () => [
    pin(seller.id, true),
    pin(other.id, false),
  ]);

  await weather.ingest("Radar");
  expect(told()).toEqual({
    [first.owner.id]: "territory",
    [inside.id]: "territory",
    [second.owner.id]: "customer",
    [seller.id]: "customer",
  });
});

test("only admins keep watch areas, and no more than eight", async () => {
  const company = await weather.addCompany();
  const nine = Array.from({ length: 9 }, () =>
    company.owner.change("saveWatchArea", { id: randomUUID(), ...CITY }),
  );

  expect(await watch(await company.addMember(), CITY)).toMatchObject({
    reason: "admins_only",
  });
  expect((await company.owner.push(nine)).at(-1)).toMatchObject({
    reason: "too_many_watch_areas",
  });
  await company.owner.save("removeWatchArea", { id: nine[0].payload.id });
  expect(await company.rows("watchAreas")).toHaveLength(7);
});
