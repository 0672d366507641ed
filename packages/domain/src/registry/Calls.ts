import type { z } from "zod";
import { accountCalls } from "../accounts";
import { addressCalls } from "../addresses";
import { companyCalls } from "../company";
import type { Call } from "../core";
import { photoCalls } from "../photos";
import { reportCalls } from "../reports";
import { syncCalls } from "../syncing";
import { teamCalls } from "../team";
import { territoryCalls } from "../territories";
import { weatherCalls } from "../weather";

export const calls = {
  ...accountCalls,
  ...addressCalls,
  ...companyCalls,
  ...photoCalls,
  ...reportCalls,
  ...syncCalls,
  ...teamCalls,
  ...territoryCalls,
  ...weatherCalls,
} satisfies Record<string, Call>;

export type Calls = typeof calls;
export type CallName = keyof Calls;
export type CallInput<N extends CallName> = z.input<Calls[N]["input"]>;
export type CallOutput<N extends CallName> = z.output<Calls[N]["output"]>;
