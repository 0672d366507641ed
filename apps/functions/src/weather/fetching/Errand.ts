import type { Delivery } from "@hailstep/noaa";
import type { Feed } from "@hailstep/storms";
import type { WeatherSettings } from "../Settings";

/** A source's host, asked by paths below its address. */
export type Host = {
  /** Fetches a file unless it is unchanged, and stores its signals. */
  ingest(path: string): Promise<Delivery | "unchanged" | "missing">;
  /** Empty where the page is missing. */
  readPage(path: string): Promise<string>;
};

/** One thing to fetch from a source, such as a day's file. */
export type Errand = {
  key: string;
  /**
   * How long it is left alone once done. At 0 it is asked on every run, and
   * tells whether the source is well.
   */
  restMinutes: number;
  /** False where the host does not have it. `doneAt` is its last success. */
  run(host: Host, doneAt: number | null): Promise<boolean>;
};

export type Source = {
  feed: Feed;
  /** The name of its scheduled function. */
  name: string;
  everyMinutes: number;
  address(settings: WeatherSettings): string;
  /** Newest first. `days` are the storm days that are kept, from today back. */
  errands(days: string[], now: Date): Errand[];
};
