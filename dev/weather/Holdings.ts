/** What the replay server has to give, by NOAA's own names. */
export type Holdings = {
  /** The names of the Storm Events files. */
  eventFiles(): string[];
  events(name: string): Buffer | undefined;
  /** `date` is YYMMDD. */
  spc(date: string): string;
  mesh(name: string): Buffer | undefined;
  alerts(): object[];
};
