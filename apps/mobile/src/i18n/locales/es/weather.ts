import type { weather as english } from "../en/weather";

export const weather: typeof english = {
  empty: {
    title: "Aún no hay tormentas",
    message: "Aquí aparecen las tormentas cerca de tu equipo.",
  },
  changes: {},
  codes: {},
};
