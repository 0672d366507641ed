import type { weather as english } from "../en/weather";

export const weather: typeof english = {
  unit: { hail: "%{size} pulg.", wind: "%{size} mph" },
  title: { hail: "Granizo de %{size}", wind: "Viento de %{size}" },
  upTo: { hail: "Granizo de hasta %{size}", wind: "Viento de hasta %{size}" },
  kind: {
    report: "Reporte en tierra",
    radar: "Estimación de radar",
    warning: "Aviso (pronóstico)",
  },
  status: { preliminary: "Preliminar", final: "Final", revised: "Corregido" },
  retired: { replaced: "Reemplazado", withdrawn: "Retirado" },
  sample: "Ejemplo",
  dayPattern: "d MMM",
  window: "Entre %{from} y %{to}",
  away: "A %{miles}",
  inside: "Dentro, %{miles}",
  scoreOf: "Puntaje %{score}",
  near: "Cerca de %{place}",
  noTown: "Lejos de toda localidad de EE. UU.",
  showAll: "Ver todo (%{count})",
  showOnMap: "Ver en el mapa",
  squareMiles: "%{area} mi²",
  feed: {
    events: "Storm Events",
    spc: "reportes diarios",
    radar: "radar",
    warnings: "avisos",
  },
  stale:
    "Los datos del clima pueden estar atrasados, última actualización %{when} (%{sources}).",
  unreached:
    "Los datos del clima pueden estar atrasados, aún sin actualizar (%{sources}).",
  missing: {
    title: "Este registro no está en tu teléfono",
    message: "Si no tienes señal, se cargará cuando te conectes.",
  },
  legend: {
    hail: "Granizo, en pulgadas o más",
    wind: "Viento, en mph o más",
    shapes:
      "Una cifra es un reporte en tierra. Una figura rellena es granizo estimado por radar. Un contorno vacío es un aviso, es decir, un pronóstico.",
  },
  roof: {
    title: "Historial de tormentas",
    more: {
      one: "Ver 1 registro más de esta tormenta",
      other: "Ver %{count} registros más de esta tormenta",
    },
    fewer: "Ver solo el mejor registro de esta tormenta",
    none: "Este teléfono no tiene registros de granizo ni viento a menos de %{miles} millas. No toda tormenta se reporta o aparece en el radar.",
    caution:
      "Tormentas a menos de %{miles} millas. Un registro cercano no prueba lo que llegó a este techo.",
  },
  signal: {
    title: "Registro",
    sample: "Este es un ejemplo inventado, no un registro de NOAA.",
    replaced: "Un registro posterior ocupa el lugar de este en el mapa.",
    withdrawn:
      "Su fuente retiró este registro o lo corrigió a menos del tamaño mínimo. Ya no está en el mapa.",
    caution: "No prueba daños. Verifica e inspecciona.",
    wholeStorm: "Ver toda la tormenta",
    openNewer: "Abrir el registro posterior",
    about: {
      report: "Reportado desde tierra en un solo punto.",
      radar:
        "El radar estimó granizo de al menos este tamaño en altura dentro del contorno. Suele excederse, el granizo se desvía y se derrite al caer, y nada se midió en tierra.",
      warning:
        "Un pronóstico de lo que podría caer dentro del contorno. Nunca da puntaje a un pin.",
    },
    basis: {
      hail: "Tamaño",
      wind: "Velocidad",
      measured: "Medido",
      estimated: "Estimado",
      forecast: "Pronóstico",
      unknown: "Medido o estimado: no se indica",
    },
    position: "Posición",
    withinMiles: "Con un margen de %{miles}",
    withinFeet: "Dada con un margen de %{feet} pies",
    score: "Puntaje",
    magnitude: {
      hail: "40 por pulgada, hasta 100",
      wind: "1 por cada mph sobre 40, hasta 100",
    },
    distance: "Distancia, %{miles}",
    scoreRule:
      "Un pin pierde 1 por cada media milla después de la primera. El puntaje queda entre 0 y 100.",
    findPins: {
      one: "Buscar pines a 1 milla",
      other: "Buscar pines a %{count} millas",
    },
  },
  lineage: {
    title: "De dónde viene",
    current: "Vigente",
    earlier: "Versión anterior",
    absorbed: "Reporte preliminar",
    retrieved: "Obtenido",
    issued: "Emitido",
    originalId: "Id original",
    said: "Indicaba",
    size: "%{before} pasó a %{after}",
    time: "La hora %{before} pasó a %{after}",
    moved: "La posición se movió %{miles}",
    unchanged: "El tamaño, la hora y la posición no cambiaron",
    absent:
      "Falta en la edición de NCEI del %{date}. A veces se omiten meses enteros, así que se conserva.",
    open: "Abrir la fuente",
    download: "Descargar el archivo de radar",
    expires: "El NWS conserva este enlace siete días.",
  },
  find: {
    more: "Buscar más pines",
    title: "Pines cerca de este registro",
    within: "A menos de",
    count: { one: "1 pin por visitar", other: "%{pins} pines por visitar" },
    none: "Aún no hay pines por visitar aquí. Mantén presionado un techo en el mapa para agregarlo.",
    noneForAdmin:
      "Aún no hay pines por visitar aquí. Ponles pin a las casas del archivo de tu condado, o mantén presionado un techo en el mapa.",
    toMap: "Agregar pines en el mapa",
    importHouses: "Importar las casas de tu condado",
    best: "Se seleccionan los %{most} mejores, por puntaje.",
    route: "Crear una ruta",
    select: "Seleccionarlos en el mapa",
  },
  storms: {
    where: "Qué tormentas",
    watched: "En mis zonas",
    anywhere: "Mayores del país",
    period: "Qué tan recientes",
    days: "%{count} días",
    year: "Año",
    none: {
      title: "Sin tormentas en este periodo",
      message:
        "Prueba un periodo más largo. Las tormentas nuevas aparecen aquí cuando NOAA las reporta.",
    },
    backing: {
      backed: { one: "Radar + 1 reporte", other: "Radar + %{count} reportes" },
      radar: "Solo radar",
      reports: {
        one: "1 reporte en tierra",
        other: "%{count} reportes en tierra",
      },
    },
    doors: {
      unknown: "Tus pines aún no se han contado",
      counting: "Contando nuestros pines…",
      none: "Ningún pin nuestro",
      about: "Aprox. %{counts}",
      pins: { one: "1 pin", other: "%{figure} pines" },
      unknocked: { one: "1 sin visitar", other: "%{figure} sin visitar" },
      customers: {
        one: "1 cliente anterior",
        other: "%{figure} clientes anteriores",
      },
    },
  },
  storm: {
    title: "Tormenta",
    gone: "Los registros de esta tormenta fueron retirados.",
    ours: "Bajo esta tormenta",
    under:
      "Dentro de la franja de radar o a una milla de un reporte en tierra.",
    bands: "Granizo estimado por radar",
    band: "%{size} o más",
    reports: "Reportes en tierra",
    noReports:
      "Nadie ha reportado este granizo en tierra. El radar suele excederse.",
    canvass: "Trabajar esta tormenta",
    split: "Dividir en territorios",
    splitHint: "Reparte la franja entre los representantes, haya pines o no.",
  },
  split: {
    size: "Granizo de al menos",
    reps: "Repartir entre",
    repsHint:
      "Cada uno recibe un territorio del mismo tamaño y una notificación.",
    part: "Usar solo una parte",
    changePart: "Cambiar la parte",
    whole: "Usar toda la franja",
    usePart: "Usar esta parte",
    outside:
      "Esa parte no tiene granizo de este tamaño. Elige un tamaño menor u otra parte.",
    make: {
      zero: "Elige entre quiénes repartir",
      one: "Crear 1 territorio",
      other: "Crear %{count} territorios",
    },
    made: {
      one: "Territorio creado y representante notificado",
      other: "%{count} territorios creados y representantes notificados",
    },
  },
  watch: {
    title: "Zonas de vigilancia",
    first: "¿Dónde trabajan?",
    firstHint:
      "Elige una localidad. Aquí verás las tormentas a menos de %{miles} millas, y el equipo recibirá alertas de las nuevas.",
    askAdmin:
      "Aún no hay zonas de vigilancia. Un administrador puede crear una para ver las tormentas cerca de tu equipo.",
    search: "Buscar una localidad",
    noTowns: "Ninguna localidad coincide. Prueba una más grande cercana.",
    here: "Usar mi ubicación",
    noPosition: "Tu ubicación no está disponible. Busca una localidad.",
    unnamed: "Zona de vigilancia",
    add: "Agregar una zona",
    added: "Vigilando %{miles} millas alrededor de %{name}",
    hint: "Mantén presionado el mapa para agregar una zona. Arrastra un centro para moverla.",
    adminsEdit: "Los administradores agregan y cambian las zonas.",
    radius: "%{miles} millas a la redonda",
    name: "Nombre",
    miles: "Radio",
    remove: "¿Dejar de vigilar %{name}?",
    removeMessage: "Sus tormentas salen de la lista y ya no generan alertas.",
  },
  sources: {
    events: {
      name: "Storm Events de NCEI",
      about:
        "Reportes en tierra revisados, publicados de tres a cuatro meses después.",
    },
    spc: {
      name: "Storm Prediction Center del NWS",
      about: "Reportes en tierra sin revisar, del mismo día.",
    },
    radar: {
      name: "Radar MRMS del NWS",
      about: "Tamaño de granizo estimado por radar, hora por hora.",
    },
    warnings: {
      name: "Avisos del NWS",
      about: "Avisos de tormenta severa, que son pronósticos.",
    },
    towns: "Nombres de localidades, bajo la licencia CC BY 4.0.",
    current: "Actualizado %{when}",
    stale: "Puede estar atrasado, última actualización %{when}",
  },
  changes: {
    saveWatchArea: "Zona de vigilancia guardada",
    removeWatchArea: "Zona de vigilancia eliminada",
  },
  codes: {
    too_many_watch_areas: "Un espacio admite hasta 8 zonas de vigilancia.",
  },
};
