import type { visits as english } from "../en/visits";

export const visits: typeof english = {
  changes: {},
  codes: {},
};
