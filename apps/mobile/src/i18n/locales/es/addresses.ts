import type { addresses as english } from "../en/addresses";

export const addresses: typeof english = {
  changes: {},
  codes: {},
};
