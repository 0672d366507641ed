import type { territories as english } from "../en/territories";

export const territories: typeof english = {
  changes: {},
  codes: {},
};
