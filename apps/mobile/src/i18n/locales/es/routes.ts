import type { routes as english } from "../en/routes";

export const routes: typeof english = {
  empty: {
    title: "No hay rutas",
    message: "Selecciona pines en el mapa para crear una.",
  },
  changes: {},
  codes: {},
};
