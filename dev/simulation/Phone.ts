import { model } from "@hailstep/mobile/src/lib/sync/Model";
import type { AppReplica } from "@hailstep/mobile/src/lib/sync/Model";
import { LIMITS, Replica } from "@hailstep/sync";
import type { Clock } from "@hailstep/sync";
import { attempt } from "es-toolkit";
import { WORKSPACE } from "./Backend";
import { Disk } from "./Disk";
import type { RunStep } from "./Disk";
import { Link } from "./Link";
import type { Signal } from "./Link";
import type { World } from "./World";

/** One run of the app, from its launch until it is closed or killed. */
type Run = { userId: string; link: Link; replica: AppReplica | null };

/** A phone that runs the real sync package, and can die at any write. */
export class Phone {
  readonly disk = new Disk();
  limits = LIMITS;
  /** How far its clock is off, in milliseconds. */
  skew = 0;
  /** The app dies at the first write for which this holds. */
  diesAt: (() => boolean) | null = null;
  run: Run | null = null;
  private signal: Signal = "good";
  private storageBusyUntil = 0;

  constructor(private readonly world: World) {}

  setSignal(signal: Signal): void {
    this.signal = signal;
    this.run?.link.stir();
  }

  /** Ends the run at once. Whatever it was waiting for never comes. */
  kill(): void {
    this.run?.link.cut();
    this.run = this.diesAt = null;
  }

  async launch(userId: string): Promise<AppReplica> {
    const { time, dice, backend } = this.world;
    this.kill();
    const link = new Link(this.world, userId, () => this.signal);
    const run: Run = (this.run = { userId, link, replica: null });
    const clock: Clock = {
      now: () => time.now() + this.skew,
      after: (ms, ring) => time.after(ms, () => this.run === run && ring()),
    };
    const replica: AppReplica = await Replica.open({
      userId,
      workspaceId: WORKSPACE.id,
      model,
      clock,
      remote: link,
      newId: dice.newId,
      limits: this.limits,
      store: this.disk.store(this.storageOf(run)),
      assumed: backend.firstStanding(userId),
    });
    return (run.replica = replica);
  }

  /** Steps take a moment each and keep their order, as AsyncStorage's do. */
  private storageOf(run: Run): RunStep {
    const { time, dice } = this.world;
    return (step, isWrite) =>
      new Promise((resolve, reject) => {
        const start = Math.max(time.now(), this.storageBusyUntil);
        this.storageBusyUntil = start + dice.below(5);
        time.after(this.storageBusyUntil - time.now(), () => {
          if (this.run !== run) return;
          if (isWrite && this.diesAt?.()) {
            if (dice.chance(0.5)) attempt(step);
            return this.kill();
          }
          try {
            resolve(step());
          } catch (error) {
            reject(error);
          }
        });
      });
  }
}
