import type { routes as english } from "../en/routes";

export const routes: typeof english = {
  empty: {
    title: "No hay rutas",
    message:
      "Selecciona pines en el mapa para crear una. Las que te asignen también aparecen aquí.",
  },
  route: "Ruta",
  new: "Nueva ruta",
  name: "Nombre de la ruta",
  dayInName: "d MMM",
  map: "Mapa de la ruta",
  stops: { one: "1 parada", other: "%{count} paradas" },
  stopList: "Paradas",
  count: "%{count} rutas",
  straightLine: "%{miles} en línea recta",
  progress: "Paradas hechas",
  groups: { active: "Activas", draft: "Borradores", complete: "Terminadas" },
  whose: "De quién",
  earlier: "Ver rutas terminadas antes de %{month}",
  toMap: "Seleccionar pines en el mapa",
  tooFew: {
    title: "Primero elige las puertas",
    message:
      "Una ruta lleva de %{least} a %{most} pines; si hay más, se crean varias. Los pines de no tocar quedan fuera.",
    left: "Quedan menos de dos puertas, muy pocas para una ruta.",
  },
  order: {
    label: "Orden",
    nearest: "La más cercana",
    seeking: "Acortar…",
    shorten: "Acortar %{distance}",
    shortened: "%{distance} menos",
    shortest: "La más corta",
    street: "Por calle",
    streetHint:
      "De ida por una acera y de vuelta por la otra, desde el extremo más cercano.",
    given: "Por hora",
  },
  start: {
    label: "Inicio",
    here: "Mi ubicación",
    hint: "Toca una parada de abajo para empezar ahí.",
    noLocation:
      "Tu ubicación no está disponible, así que la ruta empieza en un pin. Toca una parada de abajo para empezar ahí.",
  },
  best: {
    label: "Mejores puertas",
    hint: "Elige por puntaje de tormenta. Deja fuera las que no tienen interés y las tocadas en los últimos %{days} días.",
    noScores:
      "Este teléfono no tiene registros de tormenta cerca de estas puertas, así que ninguna tiene puntaje.",
    count: "Cuántas, como máximo",
    tooMany:
      "Seleccionaste %{total} puertas. Caben hasta %{most} a la vez, así que se toman las mejores.",
  },
  assignTo: "Asignar a",
  assignedTo: "Asignada a %{name}",
  feet: "%{feet} pies",
  reassign: "Reasignar",
  shareHint:
    "Si son varios, se reparte por igual. Si no eliges a nadie, es tuya.",
  hidden: {
    text: {
      one: "%{name} no puede ver el pin de 1 parada: está fuera de sus territorios. Podrá anotar la visita, pero no tomar fotos.",
      other:
        "%{name} no puede ver los pines de %{count} paradas: están fuera de sus territorios. Podrá anotar las visitas, pero no tomar fotos.",
    },
    draw: "Trazar un territorio alrededor",
    drawing: "Trazando el territorio",
  },
  save: { one: "Guardar ruta", other: "Guardar %{count} rutas" },
  saveDraft: { one: "Guardar borrador", other: "Guardar borradores" },
  saved: { one: "Ruta guardada", other: "%{count} rutas guardadas" },
  checkName: "Ponle a la ruta un nombre de hasta 60 caracteres.",
  stop: {
    drag: "Arrastrar %{door}",
    start: "Empezar aquí",
    earlier: "Mover antes",
    later: "Mover después",
    leaveOut: "Dejar fuera",
    skipped: "Omitida",
    navigate: "Cómo llegar a %{door}",
    log: "Anotar visita en %{door}",
  },
  next: {
    label: "Siguiente parada",
    number: "Sigue: parada %{number}",
    named: "Sigue: %{door}",
    fromHere: "A %{distance}",
    fromLast: "A %{distance} de la anterior",
    fromStart: "A %{distance} del inicio",
    atStart: "El inicio",
    noVisit: "Sin visitas anteriores",
    lastVisit: "Última visita: %{outcome}",
  },
  reordering: "Reordenando…",
  skip: "Omitir",
  skipped: { one: "Parada omitida", other: "%{count} paradas omitidas" },
  skippedShort: { one: "1 omitida", other: "%{count} omitidas" },
  showMap: "Ver el mapa",
  showList: "Ver la lista de paradas",
  complete: "Ruta terminada",
  all: "Todas las rutas",
  secondPass: "Segunda vuelta: %{count} sin abrir",
  secondPassEnding: ", segunda vuelta",
  menu: {
    label: "Opciones de %{name}",
    start: "Iniciar ruta",
    fromHere: "Reordenar el resto desde aquí",
    byStreet: "Ordenar el resto por calle",
    finish: "Terminar ruta",
    finishHint: {
      one: "Omite la última parada",
      other: "Omite las %{count} paradas que faltan",
    },
    reopen: {
      one: "Reabrir la parada omitida",
      other: "Reabrir %{count} paradas omitidas",
    },
    delete: "Eliminar ruta",
  },
  delete: {
    title: "¿Eliminar “%{name}”?",
    message: "Sus pines y sus visitas se conservan.",
  },
  gone: {
    title: "Esta ruta no está en tu teléfono",
    message: "Se eliminó, se reasignó o todavía no ha llegado.",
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
