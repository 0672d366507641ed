import type { inbox as english } from "../en/inbox";

export const inbox: typeof english = {
  changes: {},
  codes: {},
};
