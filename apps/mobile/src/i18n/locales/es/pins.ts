import type { pins as english } from "../en/pins";

export const pins: typeof english = {
  doNotKnock: "No tocar",
  changes: {
    movePin: "Pin movido",
    deletePin: "Pin eliminado",
    undoDrop: "Pin nuevo deshecho",
    setAddress: "Dirección cambiada",
    fillAddress: "Dirección agregada",
    markDoNotKnock: "Marcado como no tocar",
    clearDoNotKnock: "Marca de no tocar quitada",
  },
  codes: {
    pin_kept: "Alguien ya había trabajado en este pin, así que se queda.",
    pin_marked: "Quita la marca “No tocar” antes de eliminar este pin.",
    address_kept:
      "Alguien ya le había puesto dirección a este pin, y se queda.",
  },
};
