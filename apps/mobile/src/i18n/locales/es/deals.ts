import type { deals as english } from "../en/deals";

export const deals: typeof english = {
  empty: {
    title: "Aún no hay tratos",
    message: "Agenda una cita en una puerta para iniciar uno.",
  },
  changes: {},
  codes: {},
};
