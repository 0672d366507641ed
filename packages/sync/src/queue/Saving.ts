import type { SentChange } from "../contract";
import type { Engine } from "../Engine";
import type { Setup } from "../Setup";
import type { PendingChange } from "./PendingChange";
import type { Queue } from "./Queue";

/** In characters. Android could store a longer change, and never read it back. */
const MAX_CHANGE = 1_000_000;

/** Cached rows give way until the change fits, or none are left. */
async function store<Standing>(
  engine: Engine<Standing>,
  queue: Queue,
  change: PendingChange,
): Promise<boolean> {
  do {
    try {
      await queue.add(change);
      return true;
    } catch {
      engine.commitSoon();
    }
  } while (await engine.shelf.makeRoom());
  return false;
}

/** Tries a change, stores it, and only then shows it. Returns why it was not. */
export async function saveChange<Standing>(
  engine: Engine<Standing>,
  { model, queue }: Pick<Setup<Standing>, "model"> & { queue: Queue },
  draft: SentChange,
): Promise<string | null> {
  if (engine.isClosed) return "workspace_closed";
  if (JSON.stringify(draft).length > MAX_CHANGE) return "too_long";
  const checked = model.check(draft);
  if ("refusal" in checked) return checked.refusal;

  const { sent, trial } = await engine.shelf.resolve(() => {
    const based = { ...draft, baseVersion: checked.baseVersionIn(engine.copy) };
    const tried = engine.forecast.tryOut(based, checked, engine.standing);
    return { sent: based, trial: tried };
  });
  if ("refusal" in trial) return trial.refusal;

  const { table, op, dependencies } = checked;
  const untried = { attempts: 0, reason: null, receipt: null };
  const change = { ...sent, table, op, dependencies, ...untried };
  if (!(await store(engine, queue, change))) return "storage_full";

  trial.show();
  if (trial.follows.length > 0) engine.puller.replan();
  engine.sender.nudge();
  await engine.publish();
  return null;
}
