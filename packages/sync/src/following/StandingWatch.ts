import { Alarm, backOff } from "../contract";
import type { Clock, Remote } from "../contract";

const LONGEST_WAIT_MS = 60_000;

type WatchSetup<Standing> = {
  clock: Clock;
  remote: Pick<Remote<Standing>, "watchStanding">;
  onNews(standing: Standing | null): void;
  onBreak(): void;
};

/** Keeps listening to the Membership, through lost signal and refusals. */
export class StandingWatch<Standing> {
  private readonly retry: Alarm;
  private stopListening: (() => void) | null = null;
  private refusals = 0;

  constructor(private readonly setup: WatchSetup<Standing>) {
    this.retry = new Alarm(setup.clock, () => this.start());
  }

  get isRefused(): boolean {
    return this.refusals > 0;
  }

  start(): void {
    this.stopListening ??= this.setup.remote.watchStanding({
      onNews: (standing) => {
        this.refusals = 0;
        this.setup.onNews(standing);
      },
      onBreak: (cause) => {
        this.stop();
        const isRefused = cause === "refused";
        this.retry.set(
          isRefused ? backOff(++this.refusals, LONGEST_WAIT_MS) : 0,
        );
        if (this.refusals <= 1) this.setup.onBreak();
      },
    });
  }

  stop(): void {
    this.retry.clear();
    this.stopListening?.();
    this.stopListening = null;
  }
}
