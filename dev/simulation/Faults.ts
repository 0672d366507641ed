import { tableNames, tables, withRole } from "@hailstep/domain";
import type { Signal } from "./Link";
import { TERRITORIES, USERS } from "./Scene";
import type { Step } from "./Scene";
import { anyHalfOfTown } from "./Town";

const SIGNALS: Signal[] = ["good", "patchy", "patchy", "silent", "none"];
const DAY_MS = 86_400_000;

const changeSignal: Step = ({ world: { dice } }, phone) => {
  phone.setSignal(dice.pick(SIGNALS) ?? "good");
  // The phone does not always notice.
  if (dice.chance(0.5)) void phone.run?.replica?.wake();
};

const kill: Step = ({ world: { dice } }, phone) => {
  let writes = dice.below(12);
  if (dice.chance(0.2)) phone.kill();
  else phone.diesAt = () => writes-- === 0;
};

const fillTheDisk: Step = ({ world: { dice, time } }, { disk }) => {
  const { capacity } = disk;
  disk.capacity = Math.min(capacity, disk.used + dice.below(3000));
  time.after(dice.below(60_000), () => {
    disk.capacity = Math.max(capacity, disk.capacity);
  });
};

const damageTheCopy: Step = ({ world: { dice } }, phone) => {
  const { disk } = phone;
  const keys = [...disk.values.keys()];
  const key = dice.pick(keys.filter((one) => /pages|manifest/.test(one)));
  if (!key) return;
  if (dice.chance(0.5)) disk.remove(key);
  else disk.write(key, disk.read(key)?.slice(0, -9) ?? "");
};

const freeSpace: Step = (_, phone) => phone.run?.replica?.freeSpace();

const skewTheClock: Step = ({ world: { dice } }, phone) => {
  phone.skew = dice.below(2 * DAY_MS) - DAY_MS;
};

const switchUser: Step = async ({ world: { dice } }, phone) => {
  const { run } = phone;
  await run?.replica?.close();
  if (phone.run === run) await phone.launch(dice.pick(USERS) ?? "");
};

const reassign: Step = ({ world: { dice, backend } }) => {
  const territoryId = dice.pick(TERRITORIES) ?? "";
  backend.assign(dice.pick(USERS) ?? "", territoryId, dice.chance(0.5));
};

const redraw: Step = ({ world: { dice, backend } }) =>
  backend.drawTerritory(dice.pick(TERRITORIES) ?? "", anyHalfOfTown(dice));

const changeMember: Step = ({ world: { dice, backend, time } }) => {
  const userId = dice.pick(USERS) ?? "";
  const member = backend.members.get(userId);
  if (member && dice.chance(0.5)) {
    const role = member.role === "rep" ? "admin" : "rep";
    return backend.amendMember(
      userId,
      withRole(member, role, new Date(time.now())),
    );
  }
  backend.amendMember(userId, { active: false });
  const welcomeBack = (): void => backend.amendMember(userId, { active: true });
  time.after(dice.below(60_000), welcomeBack);
};

const backUpOrRestore: Step = (scene) => {
  const { backend } = scene.world;
  if (scene.backup) {
    scene.backup.forEach(([table, rows]) => backend.db.replace(table, rows));
    return backend.raiseEpoch();
  }
  scene.backup = tableNames
    .filter((table) => tables[table].backup === "restore")
    .map((table) => [table, backend.db.rows(table)]);
};

/** What goes wrong or changes under people's feet, each with how often. */
export const FAULTS: [Step, number][] = [
  [changeSignal, 10],
  [kill, 9],
  [fillTheDisk, 3],
  [damageTheCopy, 2],
  [freeSpace, 1],
  [skewTheClock, 2],
  [switchUser, 2],
  [reassign, 4],
  [redraw, 3],
  [changeMember, 2],
  [backUpOrRestore, 1],
];
