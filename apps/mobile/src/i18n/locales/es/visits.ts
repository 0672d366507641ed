import type { visits as english } from "../en/visits";

export const visits: typeof english = {
  log: "Anotar visita",
  chooseAgain: "Otro resultado",
  fields: {
    followUpAt: "Fecha para volver",
    appointmentAt: "Hora de la cita",
    name: "Nombre",
    phone: "Teléfono",
    note: "Nota",
  },
  clash: "Coincide con tu cita en %{door} (%{time})",
  history: { title: "Visitas", empty: "Nadie ha tocado aquí todavía." },
  undo: {
    label: "Deshacer esta visita",
    title: "¿Deshacer esta visita?",
    message:
      "Se borra su nota, con el pendiente o el trato que haya creado. Vuelve el estado anterior.",
  },
};
