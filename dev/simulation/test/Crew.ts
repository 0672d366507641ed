import { insert, newPin, placementAt } from "@hailstep/domain";
import { range } from "es-toolkit";
import { WORKSPACE } from "../Backend";
import { Phone } from "../Phone";
import { WHOLE_TOWN, anyRoof } from "../Town";
import { World } from "../World";

export const MINUTE = 60_000;

/** An admin, and two reps who share the whole town, on the model server. */
export function crew(seed = 1) {
  const world = new World(seed);
  const { backend, time, dice } = world;
  backend.drawTerritory("town", WHOLE_TOWN);
  backend.addMember("admin", "admin");
  for (const id of ["rep", "colleague"]) {
    backend.addMember(id, "rep");
    backend.assign(id, "town");
  }

  function addPins(count) {
    const pins = range(count).map(() => {
      const roof = anyRoof(dice);
      return newPin({
        ...roof,
        ...placementAt(backend.db.view, roof),
        id: dice.newId(),
        workspaceId: WORKSPACE.id,
        address: "100 Sample St, Oklahoma City, OK 73102",
        createdBy: "admin",
        createdAt: new Date(time.now()).toISOString(),
      });
    });
    backend.db.write(pins.map((pin) => insert("pins", pin)));
    return pins.map(({ id }) => id);
  }

  /** A phone that has been open for a minute. */
  async function phoneOf(userId, prepare = (_phone) => {}) {
    const phone = new Phone(world);
    prepare(phone);
    const device = {
      phone,
      get replica() {
        return phone.run.replica;
      },
      get link() {
        return phone.run.link;
      },
      get unsent() {
        return device.replica.status.unsent;
      },
      queueKeys: () =>
        [...phone.disk.values.keys()].filter((key) => key.includes("/queue/")),
      restart: (as = userId) => time.until(phone.launch(as)),
      save: (name, payload) => time.until(device.replica.save(name, payload)),
      log: (pinId, outcome, more = {}) =>
        device.save("logOutcome", {
          pinId,
          visitId: dice.newId(),
          outcome,
          ...more,
        }),
      row: (table, id) =>
        time.until(device.replica.read((view) => view.get(table, id))),
      rows: (table) => time.until(device.replica.read((v) => v.all(table))),
      async signal(signal, ms = 2 * MINUTE) {
        phone.setSignal(signal);
        await time.pass(ms);
      },
    };
    await device.restart();
    await time.pass(MINUTE);
    return device;
  }

  return { world, backend, db: backend.db, time, dice, addPins, phoneOf };
}
