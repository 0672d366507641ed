import { pick } from "es-toolkit";
import {
  Alarm,
  Holdups,
  MAX_PUSH,
  PUSH_TIMEOUT_MS,
  backOff,
  sentChangeSchema,
  within,
} from "../contract";
import type { Clock, PushResult, Remote } from "../contract";
import { hasFailed, isNeedless } from "./PendingChange";
import type { PendingChange } from "./PendingChange";
import type { Queue } from "./Queue";

const LONGEST_WAIT_MS = 60_000;
const SENT_FIELDS = sentChangeSchema.keyof().options;

/** Answers about the member or the workspace, which cost no change an attempt. */
const STANDSTILLS = ["signed_out", "not_member", "paused"] as const;
/** Answers that blame what was sent, without saying which change. */
const FAULTS = ["server_error", "malformed"];

/** How the last request to the server went. */
export type Connection =
  "connecting" | "online" | "offline" | (typeof STANDSTILLS)[number];

type SenderSetup = {
  queue: Queue;
  clock: Clock;
  push: Remote<unknown>["push"];
  /** A push has ended, with the server's time if it was answered. */
  onAnswer(serverTime: number | null): void;
};

/** Sends the queue in order, one request at a time. */
export class Sender {
  connection: Connection = "connecting";
  private readonly alarm: Alarm;
  /** Refused changes that are waiting out their back-off, by id. */
  private readonly resting = new Map<string, () => void>();
  private running: Promise<void> | null = null;
  private isContactDue = false;
  private isStopped = false;
  private failures = 0;
  private batchSize = MAX_PUSH;

  constructor(private readonly setup: SenderSetup) {
    this.alarm = new Alarm(setup.clock, () => void this.run());
  }

  /** Asks the server now, even with nothing to send. Resolves when idle again. */
  wake(): Promise<void> {
    this.isContactDue = true;
    this.failures = 0;
    return this.run();
  }

  /** Sends what is new, unless it is backing off. */
  nudge(): void {
    if (this.failures === 0) this.alarm.set(0);
  }

  endRest(id: string): void {
    this.resting.get(id)?.();
    this.resting.delete(id);
  }

  stop(): void {
    this.isStopped = true;
    this.alarm.clear();
    this.resting.forEach((cancel) => cancel());
  }

  private run(): Promise<void> {
    this.running ??= Promise.resolve().then(() => this.drain());
    return this.running;
  }

  private async drain(): Promise<void> {
    try {
      while (!this.isStopped) {
        const batch = this.nextBatch();
        const isInTouch = this.connection === "online" && !this.isContactDue;
        if (batch.length === 0 && isInTouch) {
          this.failures = 0;
          return;
        }
        this.isContactDue = false;
        if (await this.send(batch)) {
          this.failures = 0;
        } else if (!this.isContactDue && !this.isStopped) {
          this.alarm.clear();
          return this.alarm.set(backOff(++this.failures, LONGEST_WAIT_MS));
        }
      }
    } finally {
      this.running = null;
    }
  }

  private nextBatch(): PendingChange[] {
    const holdups = new Holdups();
    const batch: PendingChange[] = [];
    for (const change of this.setup.queue.changes) {
      if (batch.length === this.batchSize) break;
      if (change.receipt) continue;
      if (hasFailed(change) || this.resting.has(change.id)) {
        holdups.add(change.dependencies);
      } else if (!holdups.holds(change.dependencies)) {
        batch.push(change);
      }
    }
    return batch;
  }

  /** Whether it got anywhere. */
  private async send(batch: PendingChange[]): Promise<boolean> {
    const { clock, push, onAnswer } = this.setup;
    const pushing = push(batch.map((change) => pick(change, SENT_FIELDS)));
    const reply = await within(clock, PUSH_TIMEOUT_MS, pushing, {
      failure: "timed_out",
    });
    if (this.isStopped) return false;
    if ("failure" in reply) {
      await this.takeFailure(batch, reply.failure);
      onAnswer(null);
      return false;
    }

    this.connection = "online";
    this.batchSize = Math.min(this.batchSize * 4, MAX_PUSH);
    const results = new Map(reply.results.map((result) => [result.id, result]));
    await Promise.all(batch.map((c) => this.take(c, results.get(c.id), reply)));
    onAnswer(reply.serverTime);
    const isDecided = ({ status }: PushResult): boolean => status !== "held";
    return batch.length === 0 || reply.results.some(isDecided);
  }

  private async take(
    change: PendingChange,
    result: PushResult | undefined,
    { serverTime: at }: { serverTime: number },
  ): Promise<void> {
    if (!result || result.status === "held") return;
    if (result.status === "refused" && !isNeedless(change, result.reason)) {
      return this.refuse(change, result.reason);
    }
    const receipt = { at, notices: "notices" in result ? result.notices : [] };
    await this.setup.queue.amend(change.id, { receipt, reason: null });
  }

  private async takeFailure(
    batch: PendingChange[],
    failure: string,
  ): Promise<void> {
    const isFault = FAULTS.includes(failure);
    const standstill = STANDSTILLS.find((reason) => reason === failure);
    this.connection = standstill ?? (isFault ? "online" : "offline");
    // Smaller requests get through a weak signal, and single out a bad change.
    if (batch.length > 1 && (isFault || failure === "timed_out")) {
      this.batchSize = Math.ceil(batch.length / 4);
    } else if (isFault && batch[0]) {
      await this.refuse(batch[0], failure);
    }
  }

  private refuse(change: PendingChange, reason: string): Promise<void> {
    const attempts = change.attempts + 1;
    const rest = backOff(attempts, LONGEST_WAIT_MS);
    const cancel = this.setup.clock.after(rest, () => {
      this.resting.delete(change.id);
      this.nudge();
    });
    this.resting.set(change.id, cancel);
    return this.setup.queue.amend(change.id, { attempts, reason });
  }
}
