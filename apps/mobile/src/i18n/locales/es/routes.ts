import type { routes as english } from "../en/routes";

export const routes: typeof english = {
  empty: {
    title: "No hay rutas",
    message: "Selecciona pines en el mapa para crear una.",
  },
  changes: {
    createRoute: "Ruta guardada",
    startRoute: "Ruta iniciada",
    reorderRoute: "Ruta reordenada",
    skipStops: "Parada omitida",
    reopenStops: "Parada reabierta",
    reassignRoute: "Ruta reasignada",
    deleteRoute: "Ruta eliminada",
  },
  codes: {
    stops_left_out:
      "Algunas puertas quedaron fuera de la ruta: se eliminaron, están marcadas como no tocar o no se comparten contigo.",
  },
};
