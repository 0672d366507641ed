import type { addresses as english } from "../en/addresses";

const pins = { one: "1 pin", other: "%{number} pines" };

export const addresses: typeof english = {
  search: {
    label: "Dirección, nombre, teléfono o GPS",
    start: "Encuentra una puerta",
    startHint:
      "Prueba con “123 n main”, el nombre o teléfono de un propietario, unas coordenadas o una localidad. Las puertas se encuentran también sin señal.",
    none: "Sin resultados",
    noneHint:
      "Solo se buscan localidades, pines y casas importadas. Revisa la ortografía, o escribe el número y el nombre completo de la calle.",
    noneOffline:
      "Sin señal, solo se busca entre los pines y las casas de este teléfono.",
    phoneOnly: "Solo se buscó en los pines y las casas de este teléfono.",
    house: "Aún sin pin",
    coordinates: "Ver en el mapa",
    pin: "Agregar un pin en %{place}",
  },
  suggestion: {
    label: "Dirección sugerida",
    hint: "Compárala con la casa y corrígela si hace falta.",
    accept: "Usar esta dirección",
  },
  guess: {
    label: "Dirección de la casa",
    hint: "Este teléfono calcula %{address}, y solo tú puedes verlo. Tu equipo verá lo que escribas.",
    accept: "Guardar dirección",
  },
  pinAll: {
    title: "Un pin en cada casa",
    question: {
      one: "¿Poner pin a 1 casa?",
      other: "¿Poner pin a %{number} casas?",
    },
    message:
      "Casas aquí: %{houses}\nYa con pin: %{pinned}\n\nPuedes revertir los pines nuevos en Importar.",
    action: "Poner pines",
    working: "Poniendo pines",
    done: {
      one: "1 casa con pin nuevo",
      other: "%{number} casas con pin nuevo",
    },
    allPinned: "Todas las casas de aquí ya tienen pin.",
    noHouses: "Aquí no se han importado casas.",
  },
  imports: {
    title: "Importar",
    pick: "Elegir un archivo",
    past: "Tus importaciones",
    none: "Cada casa en el mapa",
    noneHint:
      "Trae las direcciones de tu condado, tus prospectos y clientes, una lista de no tocar o límites de zonas.",
  },
  sources: {
    title: "Dónde se publican las direcciones",
    county: "Tu condado o ciudad",
    countyHint:
      "Busca “address points” o “parcels” en su sitio de GIS o de datos abiertos.",
    openAddresses: "Archivos de muchos condados de EE. UU., en un solo lugar.",
    national:
      "Del Departamento de Transporte de EE. UU. Exporta un condado, no todo el país.",
    formats:
      "Hailstep lee CSV y otros textos delimitados, Excel (.xlsx), GeoJSON, KML, KMZ y shapefiles, también en zip o gzip. Un texto delimitado puede tener 2,000,000 de filas; los demás archivos, 50 MB sin comprimir.",
  },
  kind: {
    addresses: "Direcciones",
    leads: "Prospectos o clientes",
    doNotKnock: "Lista de no tocar",
    boundaries: "Límites",
  },
  kindHint: {
    addresses:
      "Van al directorio y se ven como puntos al acercarse a la calle.",
    leads:
      "Cada uno se vuelve un pin. Lo que registró tu equipo nunca se sobrescribe.",
    doNotKnock: "Cada puerta se marca y sale de todas las rutas.",
    boundaries: "Cada uno se vuelve un territorio.",
  },
  amount: {
    addresses: { one: "1 dirección", other: "%{number} direcciones" },
    leads: pins,
    doNotKnock: { one: "1 puerta", other: "%{number} puertas" },
    boundaries: { one: "1 territorio", other: "%{number} territorios" },
    houses: pins,
  },
  preview: {
    title: "Revisa el archivo",
    reading: "Leyendo el archivo",
    map: "Dónde quedan las filas del archivo",
    sheet: "Hoja o capa",
    kind: "¿Qué contiene este archivo?",
    status: "Estado para las filas que no lo indican",
    unplaced: "Por ubicar con el directorio",
    outside: "Fuera del área",
    skipped: {
      one: "Se omitirá la línea %{line}. %{cause}.",
      other:
        "Se omitirán %{number} filas, la primera en la línea %{line}. %{cause}.",
    },
    start: "Importar %{amount}",
  },
  area: {
    title: "Recortar a un área",
    whole: "Usar todo el archivo",
    territory: "Usar un territorio",
    cut: "Recortar",
  },
  columns: {
    title: "Columnas",
    from: "De “%{names}”",
    none: "No se usa",
    unnamed: "Columna %{number}",
    choose: "Toca sus columnas en el orden en que se leen",
  },
  field: {
    address: "Dirección",
    unit: "Unidad",
    city: "Ciudad",
    state: "Estado (EE. UU.)",
    zip: "Código postal",
    lat: "Latitud",
    lng: "Longitud",
    shape: "Coordenadas en una sola columna",
    name: "Nombre",
    phone: "Teléfono",
    email: "Correo",
    status: "Estado del pin",
    note: "Nota",
    doNotKnock: "No tocar (sí o no)",
    areaName: "Nombre del territorio",
  },
  state: {
    sending: "Sin terminar",
    working: "Importando",
    done: "Importada",
    stopped: "Detenida",
    takingBack: "Revirtiendo",
    takenBack: "Revertida",
  },
  import: {
    title: "Importación",
    sending: "Enviando. No cierres Hailstep.",
    working: "Guardando. Ya puedes cerrar Hailstep.",
    takingBack: "Quitando lo que agregó",
    interrupted:
      "Esta importación no terminó. Puede continuar desde donde se detuvo.",
    pickAgain: "Continúa y vuelve a elegir el mismo archivo.",
    stopped:
      "Se detuvo a medias. Impórtala de nuevo, que no duplica nada, o reviértela.",
    added: "Agregado: %{amount}",
    next: {
      addresses:
        "Ahora ponles pin a las casas por trabajar: elige “Un pin en cada casa” en una tormenta o un territorio, o rodéalas en el mapa.",
      unplaced:
        "Estas direcciones no están en tu directorio. Importa las de tu condado y luego esta lista otra vez, o toca cada una para ubicarla.",
    },
    filled: "Pines existentes completados",
    unplaced: "Por ubicar a mano",
    skipped: "Filas omitidas",
    kept: "Se conservan por estar en uso",
    line: "Línea %{line}",
    more: "Mostrar más",
    show: "Ver en el mapa",
    download: {
      unplaced: "Descargar las filas por ubicar",
      skipped: "Descargar las filas omitidas",
    },
  },
  place: {
    title: "Ubicar a mano",
    hint: "Acércate y toca su techo.",
    near: "El directorio tiene aquí %{address}.",
    save: "Poner el pin aquí",
    done: "Pin colocado",
  },
  takeBack: {
    title: "Revertir esta importación",
    question: "¿Revertirla?",
    action: "Revertir",
    addresses:
      "Sus casas salen del directorio. Los pines conservan su dirección.",
    leads:
      "Se eliminan sus pines y se borra lo que completó. Los pines en los que alguien trabajó se quedan.",
    doNotKnock:
      "Se quitan sus marcas, y el equipo podrá volver a tocar esas puertas.",
    boundaries:
      "Se eliminan sus territorios, salvo los que tienen a alguien asignado.",
    houses:
      "Se eliminan sus pines. Se quedan los que están en una ruta o en los que alguien trabajó.",
  },
  skip: {
    no_address: "Sin dirección",
    no_coordinates: "Sin coordenadas",
    bad_coordinates: "No se pueden leer sus coordenadas",
    projected: "Sus coordenadas están en pies o metros, no en grados",
    swapped: "Su latitud y su longitud están invertidas",
    no_outline: "Sin contorno",
    bad_outline: "Su contorno no encierra ningún área",
    extra_cells:
      "Más celdas que columnas, quizá por una coma fuera de comillas",
    not_utf8:
      "Letras que no son UTF-8: guarda el archivo como CSV UTF-8 o .xlsx",
    too_long: "Su dirección, nombre o nota es demasiado larga",
    repeat: "Repite una fila anterior",
    known: "Ya está en Hailstep",
  },
  codes: {
    import_busy:
      "Se está guardando otro archivo de direcciones. Continúa cuando termine.",
    import_closed: "Esta importación ya terminó o se revirtió.",
    import_other_file: "Ese es otro archivo. Elige %{name}.",
    too_many_houses:
      "Aquí hay más de 50,000 casas sin pin. Elige un área más pequeña.",
    file_empty: "El archivo no tiene filas.",
    file_not_text:
      "El archivo no es texto UTF-8 ni un formato que Hailstep lea. Guárdalo como CSV UTF-8 o .xlsx.",
    file_old_excel:
      "Es un archivo de Excel antiguo o con contraseña. Guárdalo como .xlsx sin contraseña.",
    file_not_kml:
      "Es una página web u otro XML, no KML. Descarga el archivo de datos.",
    file_not_geojson: "Este JSON no es GeoJSON: no tiene elementos.",
    file_damaged:
      "El archivo %{format} está dañado o incompleto (%{detail}). Descárgalo o guárdalo de nuevo.",
    file_bad_quote:
      "Unas comillas de la línea %{line} no se cierran, y las filas siguientes se mezclan. Corrige esa línea.",
    file_nothing_in_zip:
      "El zip no contiene CSV, Excel, GeoJSON, KML ni shapefile. Si es una geodatabase, descarga uno de esos formatos.",
    file_shapefile_parts:
      "Un shapefile viene en partes. Elige un zip que tenga juntos su .shp, .dbf y .prj.",
    file_too_large:
      "Sin comprimir, el archivo supera el límite de 50 MB. Descárgalo como CSV, que admite 2,000,000 de filas.",
    file_zip_too_large:
      "El zip supera el límite de 200 MB. Descomprímelo y elige el archivo que contiene.",
    file_too_many_rows:
      "El archivo supera el límite de 2,000,000 de filas. Descarga un condado a la vez.",
    file_too_many_outlines:
      "El archivo supera el máximo de 2,000 límites. Las parcelas se pueden importar como direcciones, si una columna las contiene.",
    file_projected:
      "Las coordenadas están proyectadas, en pies o metros como las de State Plane, y no son latitud y longitud (desde la línea %{line}). Descarga el archivo en WGS 84, o como shapefile en zip con su .prj.",
    file_swapped:
      "La latitud y la longitud están invertidas (desde la línea %{line}). Intercambia las dos columnas. En GeoJSON y KML, la longitud va primero.",
    file_no_coordinates:
      "El archivo no tiene coordenadas, y el directorio las necesita. Elige sus columnas de latitud y longitud, o impórtalo como prospectos.",
    file_no_address:
      "No se encontró una columna de direcciones. Elige la columna de la dirección.",
    file_no_outline:
      "El archivo no tiene polígonos, así que no contiene límites.",
    file_no_usable_rows:
      "No se puede importar ninguna fila. Línea %{line}: %{cause}.",
  },
};
