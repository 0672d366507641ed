import type { evidence as english } from "../en/evidence";

export const evidence: typeof english = {
  section: "Evidencia",
  shareHistory: "Compartir historial de tormentas",
  list: {
    title: "Expedientes",
    search: "Buscar expedientes",
    empty: "Aún no hay expedientes",
    emptyMessage:
      "Un expediente reúne los registros de tormenta y las fotos de un techo en un PDF para el propietario.",
    noMatch: "Ningún expediente coincide.",
    add: "Nuevo expediente",
    pickRoof: "¿Qué techo?",
    pickHint:
      "Elige el techo de un trato, o abre cualquier pin y toca Nuevo expediente.",
    findPin: "Buscar un pin",
  },
  records: { one: "1 registro", other: "%{count} registros" },
  photos: { one: "1 foto", other: "%{count} fotos" },
  case: {
    title: "Expediente",
    gone: "Este expediente no está aquí",
    name: "Título",
    defaultName: "Registros de tormenta y fotos del techo",
    signals: "Registros de tormenta",
    noSignals: "No hay tormentas registradas cerca de este techo.",
    noPhotos: "Este pin aún no tiene fotos.",
    all: "Elegir todas",
    chosen: "Incluye %{count}",
    noneChosen: "Elige un registro de tormenta o una foto para el PDF.",
    showAll: "Ver los %{count} registros",
    share: "Compartir PDF",
    preparing: "Preparando las fotos",
    changed: "Su fuente cambió este registro desde que se agregó: %{what}.",
    renew: "Usar el registro actual",
    delete: "Eliminar expediente",
    deleteTitle: "¿Eliminar este expediente?",
    deleteMessage: "El pin y sus fotos se conservan.",
  },
  sourceChanges: {
    magnitude: "ahora indica %{title}",
    time: "su hora ahora es %{time}",
    place: "su posición o su contorno cambió",
    status: "ahora es %{status}",
    missing: "falta en la última publicación",
    withdrawn: "fue retirado",
    replaced: "un registro posterior lo reemplazó",
  },
  pdf: {
    history: "Historial de tormentas de este techo",
    prepared: "Preparado el %{date}",
    page: "Página %{page} de %{pages}",
    hail: "Mayor granizo de estos registros",
    wind: "Mayor viento de estos registros",
    roof: "Este techo",
    report: "Reporte en tierra",
    area: "Borde de una franja estimada por radar",
    drawn:
      "Dibujado a escala con las coordenadas de los registros. Las fuentes redondean las posiciones.",
    north: "N",
    within:
      "Un registro de cada tormenta cercana, elegido por tamaño, estado y distancia.",
    more: {
      one: "Hay 1 tormenta más registrada.",
      other: "Hay %{count} tormentas más registradas.",
    },
  },
  changes: {
    saveCase: "Expediente guardado",
    deleteCase: "Expediente eliminado",
  },
  codes: {
    case_title_invalid: "Dale al expediente un título de hasta 120 caracteres.",
    case_too_large:
      "Estos registros son demasiado grandes para un expediente. Elige menos.",
    case_signals_full: "Un expediente admite hasta 30 registros",
    case_photos_full: "Un expediente admite hasta 60 fotos",
    case_photo_missing:
      "No se pudo cargar una foto. Revisa tu señal e inténtalo de nuevo.",
  },
};
