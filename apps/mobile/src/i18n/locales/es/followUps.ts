import type { followUps as english } from "../en/followUps";

export const followUps: typeof english = {
  empty: {
    title: "No hay pendientes",
    message:
      "Anota “Volver después” en una puerta para agregar uno. Las citas también aparecen aquí.",
  },
  groups: { overdue: "Atrasados", today: "Hoy", upcoming: "Próximos" },
  quick: { evening: "Esta tarde", tomorrow: "Mañana", saturday: "El sábado" },
  add: "Agregar pendiente",
  reschedule: "Reprogramar",
  routeToday: "Crear ruta con los de hoy",
  routeName: "Pendientes, %{date}",
  reminder: {
    channel: "Pendientes y citas",
    followUp: "Pendiente: %{time}",
    appointment: "Cita: %{time}",
    blocked: "Este teléfono bloquea los recordatorios de Hailstep.",
    allow: "Permitir en ajustes",
  },
  changes: {
    addFollowUp: "Pendiente agregado",
    rescheduleFollowUp: "Pendiente reprogramado",
    completeFollowUp: "Pendiente terminado",
    reopenFollowUp: "Pendiente reabierto",
  },
};
