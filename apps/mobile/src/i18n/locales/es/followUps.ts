import type { followUps as english } from "../en/followUps";

export const followUps: typeof english = {
  empty: {
    title: "No hay pendientes",
    message: "Registra “Volver después” en una puerta para agregar uno.",
  },
  changes: {
    addFollowUp: "Pendiente agregado",
    rescheduleFollowUp: "Pendiente reprogramado",
    completeFollowUp: "Pendiente terminado",
    reopenFollowUp: "Pendiente reabierto",
  },
  codes: {},
};
