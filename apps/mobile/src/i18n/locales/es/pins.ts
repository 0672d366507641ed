import type { pins as english } from "../en/pins";

export const pins: typeof english = {
  doNotKnock: "No tocar",
  title: "Pin",
  noAddress: "Aún sin dirección",
  pastCustomer: "Cliente anterior",
  followUp: "Visita pendiente",
  createAppointment: "Crear cita",
  addedBy: "Agregado por %{name}, %{date}.",
  notYours: "Solo esa persona o un administrador puede moverlo o eliminarlo.",
  roof: "El techo",
  showOnMap: "Ver en el mapa",
  contact: "Contacto",
  email: "Enviar un correo",
  fromList: "De la lista importada: %{note}",
  manage: "Este pin",
  rough: "En la posición del teléfono, con un margen de unos %{feet} pies.",
  moveOntoRoof: "Moverlo al techo",
  gone: {
    title: "Este pin no está aquí",
    message: "Se eliminó o ya no se comparte contigo.",
    offline: "No está en este teléfono. Inténtalo cuando tengas señal.",
  },
  address: {
    label: "Dirección",
    add: "Agregar la dirección",
    edit: "Editar la dirección",
  },
  move: {
    title: "Mover pin",
    hint: "Toca el techo o arrastra el pin hasta él.",
    save: "Poner el pin aquí",
  },
  mark: {
    action: "Marcar como no tocar",
    title: "¿Marcar como “No tocar”?",
    message:
      "Esta puerta sale de todas las rutas y solo un administrador puede quitar la marca.",
    confirm: "Marcar",
    warning: "No toques en esta puerta.",
    by: "Marcada por %{name}, %{date}.",
  },
  clear: {
    action: "Quitar la marca de no tocar",
    title: "¿Permitir tocar aquí otra vez?",
    message: "Hazlo solo si el propietario aceptó o si la marca fue un error.",
    confirm: "Permitir",
  },
  delete: {
    action: "Eliminar pin",
    title: "¿Eliminar este pin?",
    takes: "Se elimina también: %{list}.",
    leaves: "Sale de la ruta “%{name}”.",
    final: "No se puede deshacer.",
    visits: { one: "1 visita", other: "%{count} visitas" },
    followUps: { one: "1 pendiente", other: "%{count} pendientes" },
    deals: { one: "1 trato", other: "%{count} tratos" },
    photos: { one: "1 foto", other: "%{count} fotos" },
    evidenceCases: { one: "1 expediente", other: "%{count} expedientes" },
  },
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
    pin_on_record:
      "Este pin tiene una visita de hace más de 3 días, así que solo un admin puede eliminarlo.",
    pin_marked: "Quita la marca “No tocar” antes de eliminar este pin.",
    address_kept:
      "Alguien ya le había puesto dirección a este pin, y se queda.",
  },
};
