import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  left: "Ya no tienes acceso a %{name}.",
  unopened: {
    title: "No se puede leer el almacenamiento",
    message:
      "No se ha borrado nada. Inténtalo de nuevo o reinicia el teléfono si continúa.",
  },
  changes: {},
  codes: {
    storage_full:
      "No se guardó: el teléfono no tiene espacio. Libera espacio y vuelve a guardar.",
    workspace_closed:
      "No se guardó: el espacio de trabajo se cerró. Ábrelo de nuevo.",
    unreadable:
      "Esta versión de Hailstep no puede leerlo. Actualiza Hailstep. Se conserva hasta entonces.",
  },
};
