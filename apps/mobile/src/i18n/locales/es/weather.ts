import type { weather as english } from "../en/weather";

export const weather: typeof english = {
  empty: {
    title: "Aún no hay tormentas",
    message: "Aquí aparecen las tormentas cerca de tu equipo.",
  },
  changes: {
    saveWatchArea: "Zona de vigilancia guardada",
    removeWatchArea: "Zona de vigilancia eliminada",
  },
  codes: {
    too_many_watch_areas: "Un espacio admite hasta 8 zonas de vigilancia.",
  },
};
