import { doorOf, outcomeSchema, stageSchema, stopsOf } from "@hailstep/domain";
import type { ChangeName, Payload } from "@hailstep/domain";
import { doorTables } from "@hailstep/mobile/src/lib/sync/Following";
import type { AppView } from "@hailstep/mobile/src/lib/sync/Model";
import type { Dice } from "./Dice";
import { USERS } from "./Scene";
import type { Step } from "./Scene";
import { TOWN_TOKENS, anyRoof } from "./Town";

const NEXT_WEEK = "2026-05-11T15:00:00.000Z";

/** Saves a change that is made from what the phone shows, as a person would. */
function saving<N extends ChangeName>(
  name: N,
  make: (view: AppView, dice: Dice, userId: string) => Payload<N> | undefined,
): Step {
  return async ({ world: { dice }, saved }, phone) => {
    const { replica, userId = "" } = phone.run ?? {};
    const payload = await replica?.read((view) => make(view, dice, userId));
    if (!replica || !payload) return;
    const storing = replica.save(name, payload);
    const id = dice.lastId();
    if ((await storing) === null) saved.push({ id, phone, userId });
  };
}

const dropPin = saving("dropPin", (_, dice) => ({
  ...anyRoof(dice),
  pinId: dice.newId(),
  address: null,
}));

const logOutcome = saving("logOutcome", (view, dice) => {
  const stops = view.all("routes").flatMap((route) => stopsOf(route));
  const pin = dice.chance(0.7)
    ? dice.pick([...view.all("pins"), ...stops])
    : undefined;
  const { lat, lng } = pin ?? anyRoof(dice);
  const outcome = dice.pick(outcomeSchema.options) ?? "no_answer";
  return {
    pinId: pin?.id ?? dice.newId(),
    visitId: dice.newId(),
    door: { lat, lng, address: null },
    outcome,
    followUpAt: outcome === "come_back" ? NEXT_WEEK : null,
  };
});

const undoOutcome = saving("undoOutcome", (view) => {
  const visit = view.all("visits").at(-1);
  return visit && { pinId: visit.pinId, visitId: visit.id };
});

const movePin = saving("movePin", (view, dice) => {
  const pin = dice.pick(view.all("pins"));
  return pin && { pinId: pin.id, ...anyRoof(dice) };
});

const deletePin = saving("deletePin", (view, dice) => {
  const pin = dice.pick(view.all("pins"));
  return pin && { pinId: pin.id };
});

const moveDeal = saving("moveDeal", (view, dice) => {
  const deal = dice.pick(view.all("deals"));
  const stage = dice.pick(stageSchema.options) ?? "won";
  return deal && { pinId: deal.pinId, dealId: deal.id, stage };
});

const createRoute = saving("createRoute", (view, dice, userId) => ({
  routeId: dice.newId(),
  name: "Sample route",
  assigneeId: dice.pick([userId, dice.pick(USERS)]) ?? userId,
  start: anyRoof(dice),
  stops: view.all("pins").map((pin) => ({ ...doorOf(pin), id: pin.id })),
}));

const skipStops = saving("skipStops", (view, dice) => {
  const route = dice.pick(view.all("routes"));
  return route && { routeId: route.id, pinIds: route.stops.slice(1) };
});

const deleteRoute = saving("deleteRoute", (view, dice) => {
  const route = dice.pick(view.all("routes"));
  return route && { routeId: route.id };
});

const lookAtACell: Step = ({ world: { dice, time } }, phone) => {
  const tables = [...doorTables, "deals" as const].filter(() =>
    dice.chance(0.7),
  );
  const token = dice.pick(TOWN_TOKENS) ?? "";
  const release = phone.run?.replica?.follow(tables, [token]);
  if (release) time.after(dice.below(90_000), release);
};

const tendTheQueue: Step = ({ world: { dice }, discarded }, phone) => {
  const replica = phone.run?.replica;
  if (!replica) return;
  const { unsent, notices } = replica.status;
  notices.forEach(({ id }) => void replica.dismiss(id));
  const refused = unsent.find(({ reason }) => reason);
  if (!refused || dice.chance(0.5)) return replica.retry();
  discarded.add(refused.id);
  return replica.discard(refused.id);
};

/** What people do, each with how often. */
export const WORK: [Step, number][] = [
  [logOutcome, 22],
  [dropPin, 5],
  [undoOutcome, 5],
  [movePin, 5],
  [deletePin, 3],
  [moveDeal, 5],
  [createRoute, 4],
  [skipStops, 3],
  [deleteRoute, 2],
  [lookAtACell, 7],
  [tendTheQueue, 4],
];
