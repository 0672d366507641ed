import type { company as english } from "../en/company";

export const company: typeof english = {
  changes: {},
  codes: {},
};
