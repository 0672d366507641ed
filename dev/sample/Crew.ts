import { boundsOfPoints, padBounds } from "@hailstep/geo";
import { MAX_PUSH } from "@hailstep/sync";
import type { SentChange } from "@hailstep/sync";
import { chunk } from "es-toolkit";
import { box } from "../drive";
import type { Company, Driver, Phone } from "../drive";
import { SAMPLE_HOUSES } from "./Houses";
import type { SampleHouse } from "./Houses";

// Sample data: made-up people.
const OWNER = {
  email: "owner@example.com",
  name: "Olivia Sample",
  role: "owner",
} as const;
const ADMIN = {
  email: "admin@example.com",
  name: "Andre Sample",
  role: "admin",
} as const;
const REPS = [
  {
    email: "rep@example.com",
    name: "Rosa Sample",
    role: "rep",
    territory: { name: "South streets", colour: "#00B8D9" },
  },
  {
    email: "rep2@example.com",
    name: "Ray Sample",
    role: "rep",
    territory: { name: "North streets", colour: "#36B37E" },
  },
] as const;

export const LOGINS = [OWNER, ADMIN, ...REPS] as const;

export type SampleRep = Phone & { houses: SampleHouse[] };

/** What each part of the sample company is built on. */
export type Sample = {
  driver: Driver;
  company: Company;
  admin: Phone;
  reps: SampleRep[];
};

export async function seedCrew(driver: Driver): Promise<Sample> {
  const owner = await driver.addUser(OWNER.name, OWNER.email);
  const company = await driver.addCompany("Sample Roofing", owner);
  const join = async (login: (typeof LOGINS)[number]): Promise<Phone> =>
    company.addMember(
      login.role,
      await driver.addUser(login.name, login.email),
    );

  const shares = chunk(SAMPLE_HOUSES, SAMPLE_HOUSES.length / REPS.length);
  const reps: SampleRep[] = [];
  for (const [index, login] of REPS.entries()) {
    const rep = { ...(await join(login)), houses: shares[index] ?? [] };
    const around = padBounds(boundsOfPoints(rep.houses), 0.015);
    const outline = box(around.south, around.west, around.north, around.east);
    await company.addTerritory(outline, [rep.id], login.territory);
    reps.push(rep);
  }
  return { driver, company, admin: await join(ADMIN), reps };
}

/** Pushes changes as a phone would, and throws unless every one lands. */
export async function pushAll(
  phone: Phone,
  changes: SentChange[],
): Promise<void> {
  for (const some of chunk(changes, MAX_PUSH)) {
    const results = await phone.push(some);
    const stuck = results.findIndex(({ status }) => status !== "applied");
    if (stuck >= 0) {
      const result = JSON.stringify(results[stuck]);
      throw new Error(`${some[stuck]?.name} did not land: ${result}`);
    }
  }
}
