import type { map as english } from "../en/map";

export const map: typeof english = {
  empty: {
    title: "Aún no hay pines",
    message: "Mantén presionado para agregar un pin",
  },
  myPosition: "Mi ubicación",
  changes: {},
  codes: {},
};
