import type { photos as english } from "../en/photos";

export const photos: typeof english = {
  title: "Fotos",
  empty: {
    title: "Aún no hay fotos",
    message:
      "Fotografía el techo, las canaletas y el revestimiento. Solo tu equipo puede verlas.",
  },
  noneTagged:
    "Ninguna foto tiene esta etiqueta. Las que agregues ahora la llevarán.",
  take: "Tomar foto",
  choose: "Galería",
  all: "Todas",
  seeAll: "Ver todas (%{count})",
  added: { one: "1 foto agregada", other: "%{count} fotos agregadas" },
  partlyAdded: "Se agregaron %{added} de %{count}. %{why}",
  cameraDenied: {
    title: "La cámara no está disponible",
    message:
      "Permítela en los ajustes del teléfono o elige fotos de tu galería.",
    action: "Abrir galería",
  },
  interrupted: {
    recovered: "Hailstep se cerró con la cámara abierta",
    recoveredMessage: "Tu foto se guardó en su pin.",
    lost: "Tu última foto no se guardó",
    lostMessage: "Hailstep se cerró antes de recibir la foto. Tómala de nuevo.",
    action: "Volver allí",
  },
  tag_roof: "Techo",
  tag_gutter: "Canaleta",
  tag_siding: "Fachada",
  tag_other: "Otro",
  states: { queued: "En cola", uploaded: "Subida", failed: "Falló" },
  tile: "Foto: %{name}. %{state}",
  taken: "Tomada el %{time}",
  undated: "Agregada el %{time}, sin fecha de captura",
  notLoaded: "Algunas fotos no se cargaron.",
  noSignal: "Sin señal. Las fotos que ya abriste se siguen viendo.",
  waiting: { one: "1 foto en cola", other: "%{count} fotos en cola" },
  failed: {
    one: "1 foto no se pudo subir.",
    other: "%{count} fotos no se pudieron subir.",
  },
  viewer: {
    title: "Foto",
    previous: "Foto anterior",
    next: "Foto siguiente",
    gone: "Esta foto no está aquí",
  },
  label: {
    title: "Etiqueta y descripción",
    tag: "Etiqueta",
    caption: "Descripción",
  },
  remove: {
    action: "Eliminar foto",
    title: "¿Eliminar esta foto?",
    message: "Se elimina para todo el equipo y de cualquier expediente.",
    unsent: "No se ha subido, así que se perderá para siempre.",
  },
  changes: { labelPhoto: "Foto etiquetada", removePhoto: "Foto eliminada" },
  codes: {
    photo_too_large: "Una foto puede pesar hasta 20 MB.",
    photo_unreadable: "Ese archivo no es una imagen que Hailstep pueda leer.",
    photo_gone: "El archivo de la foto ya no está en este teléfono.",
    photo_not_stored: "No cabe en el teléfono. Libera espacio.",
    pin_full: "Un pin admite hasta 200 fotos.",
  },
};
