import type { deals as english } from "../en/deals";

export const deals: typeof english = {
  empty: {
    title: "Aún no hay tratos",
    message: "Agenda una cita en una puerta para iniciar uno.",
    action: "Abrir el mapa",
  },
  board: {
    search: "Buscar tratos",
    filter: "Filtrar por representante",
    everyone: "Ver los tratos de todos",
    column: { one: "%{stage}, 1 trato", other: "%{stage}, %{count} tratos" },
    emptyColumn:
      "No hay tratos en esta etapa. Mantén presionada una tarjeta para arrastrarla aquí.",
    noMatch: "Ningún trato coincide aquí.",
    closedSince: "Cerrados desde %{month}",
    older: "Cargar tratos anteriores",
  },
  move: {
    action: "Mover a",
    label: "Mover %{name} a",
    next: "Mover a %{stage}",
    up: "Subir",
    down: "Bajar",
    done: "Movido a %{stage}",
    why: "¿Por qué se perdió?",
    skip: "Omitir",
  },
  deal: {
    title: "Trato",
    edit: "Editar trato",
    gone: "Este trato no está aquí",
    noName: "Aún sin nombre",
    text: "Mensaje",
    mail: "Correo",
    noPhotos:
      "Para fotografiar este techo, pide a un admin que lo incluya en uno de tus territorios.",
    reassign: "Cambiar de representante",
    history: "Historial de etapas",
    years: { one: "1 año", other: "%{count} años" },
    adjuster: "Ajustador: %{time}",
  },
  parts: {
    contact: {
      title: "Propietario",
      add: "Agregar datos de contacto",
      edit: "Editar datos de contacto",
    },
    job: {
      title: "Trabajo",
      add: "Agregar valor, cita y techo",
      edit: "Editar el trabajo",
    },
    claim: {
      title: "Reclamo al seguro",
      add: "Agregar datos del reclamo",
      edit: "Editar el reclamo",
    },
  },
  notes: {
    title: "Notas",
    label: "Nota nueva",
    add: "Agregar nota",
    joined: "De una cita posterior en esta puerta",
  },
  fields: {
    contactName: "Nombre",
    contactPhone: "Teléfono",
    contactEmail: "Correo electrónico",
    value: "Valor",
    appointmentAt: "Cita",
    insurer: "Aseguradora",
    claimNumber: "Número de reclamo",
    dateOfLoss: "Fecha del siniestro",
    adjusterAt: "Reunión con el ajustador",
    roofType: "Tipo de techo",
    roofAge: "Antigüedad del techo",
    lostReason: "Motivo de la pérdida",
  },
  form: {
    valueHint: "Por ejemplo, 12,500 o 12.5k",
    ageHint: "En años",
    lossHint: "Las tormentas registradas cerca de este techo",
    noStorms: "No hay tormentas registradas cerca de este techo.",
    otherDay: "Otra fecha",
  },
  roof_asphalt: "Teja asfáltica",
  roof_metal: "Metal",
  roof_tile: "Teja de barro o concreto",
  roof_wood: "Teja de madera",
  roof_slate: "Pizarra",
  roof_flat: "Plano",
  roof_other: "Otro",
  lost_competitor: "Eligió a otro techador",
  lost_claim_denied: "Reclamo denegado",
  lost_no_damage: "No se encontraron daños",
  lost_price: "Precio",
  lost_no_response: "Dejó de responder",
  lost_other: "Otro motivo",
  changes: {
    addDealNote: "Nota agregada a un trato",
    editDeal: "Trato editado",
    moveDeal: "Trato movido",
    reassignDeal: "Trato asignado a otro representante",
  },
  codes: {
    deal_open_already:
      "Este techo tiene otro trato abierto. Ciérralo antes de reabrir este.",
    details_noted:
      "Un compañero ya tiene un trato abierto aquí. Tus datos se agregaron como nota.",
    stage_conflict:
      "El trato se había movido antes en otro teléfono, así que se queda ahí.",
    stage_not_yours:
      "Un compañero ya tiene un trato abierto aquí, así que se queda en su etapa.",
    amount_invalid: "Escribe dólares, como 12,500 o 12500.50",
    roof_age_invalid: "Escribe años enteros, hasta 200",
  },
};
