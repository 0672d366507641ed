import type { territories as english } from "../en/territories";

export const territories: typeof english = {
  changes: {},
  codes: {
    outline_crosses:
      "El contorno se cruza. Mueve o quita una esquina para desenredarlo.",
    outline_empty: "El contorno no abarca terreno. Separa sus esquinas.",
    outline_hole_outside: "Hay un hueco fuera del contorno. Muévelo o quítalo.",
    outline_too_detailed: "Un contorno admite hasta 5,000 esquinas.",
    outlines_too_large:
      "Estos contornos suman demasiadas esquinas. Guarda menos a la vez.",
  },
};
