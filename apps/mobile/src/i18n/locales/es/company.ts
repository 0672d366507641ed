import type { company as english } from "../en/company";

export const company: typeof english = {
  settings: {
    company: "Empresa",
    name: "Nombre de la empresa",
    rename: "Cambiar el nombre",
    data: "Tus datos",
    backupsHint: "Respalda, descarga y restaura",
    exportsHint: "Hojas de cálculo, contactos, mapas y calendarios",
    activityHint: "Quién invitó, quitó, exportó o restauró",
    deletedHint: "Borra a un propietario que solo queda en los respaldos",
    ownership: "Titularidad y salida",
    ownerOnly:
      "Solo %{name}, titular, puede renombrar, restaurar, transferir o eliminar este espacio.",
  },
  paused: {
    restore: "Restaurando un respaldo",
    recount: "Recontando los informes",
    hint: "Los teléfonos siguen funcionando y envían sus cambios al terminar. Puedes salir de esta pantalla.",
    stalled:
      "El servidor tuvo un problema y reintenta cada minuto, hasta por una hora. Mientras tanto, los teléfonos siguen funcionando y envían sus cambios después.",
    restored: "Respaldo restaurado",
    recounted: "Zona horaria cambiada",
  },
  timeZone: {
    title: "Zona horaria",
    hint: "Los informes y las exportaciones cuentan días y horas con este reloj.",
    inUse: "En uso",
    confirmTitle: "¿Contar con la hora de la zona %{zone}?",
    confirm:
      "Todos los informes se recuentan con el nuevo reloj. Los teléfonos siguen funcionando y envían sus cambios después.",
    action: "Recontar",
    names: {
      New_York: "Este",
      Chicago: "Centro",
      Denver: "Montaña",
      Phoenix: "Arizona",
      Los_Angeles: "Pacífico",
      Anchorage: "Alaska",
      Honolulu: "Hawái",
      Puerto_Rico: "Puerto Rico",
    },
  },
  backups: {
    title: "Respaldos",
    hint: "Un respaldo guarda todo el espacio tal como estaba en un momento. Se conservan los últimos %{kept}, con sus fotos.",
    none: "Aún no hay respaldos",
    backUpNow: "Respaldar ahora",
    backingUp: "Respaldando",
    made: "Respaldo listo",
    safety: "Antes de restaurar",
    download: "Descargar",
    restore: "Restaurar…",
  },
  restore: {
    title: "Restaurar",
    goBack: "Volver al %{time}",
    changes: "Qué cambiará",
    counting: "Comparando con hoy",
    nothing: "Nada ha cambiado desde este respaldo.",
    counts: "%{now} ahora, %{after} después",
    undone: {
      one: "Se deshace 1 alta o cambio posterior",
      other: "Se deshacen %{shown} altas o cambios posteriores",
    },
    stays: "Qué se mantiene",
    promises: {
      safety:
        "Antes se hace un respaldo de seguridad, para que puedas volver a hoy.",
      people:
        "Miembros, invitaciones, datos borrados y marcas de no tocar quedan como están.",
      phones: "El trabajo que aún espera en un teléfono llega después.",
    },
    action: "Restaurar este respaldo",
    confirmTitle: "¿Restaurar este respaldo?",
    confirm:
      "Se deshace el trabajo de todo el equipo desde el %{time}, y queda en el respaldo de seguridad.",
  },
  tables: {
    addressCells: "Zonas de direcciones",
    dealNotes: "Notas de tratos",
    deals: "Tratos",
    evidenceCases: "Expedientes",
    followUps: "Pendientes",
    photos: "Fotos",
    pins: "Pines",
    routes: "Rutas",
    territories: "Territorios",
    visits: "Visitas",
    watchAreas: "Zonas de vigilancia",
  },
  transfer: {
    title: "Transferir la titularidad",
    hint: "Elige al admin que será titular de este espacio. Tú pasas a ser admin.",
    none: "Aún no hay admins",
    noneHint:
      "Solo un admin puede ser titular. Primero nombra a alguien admin en Equipo.",
    openTeam: "Abrir Equipo",
    confirmTitle: "¿Hacer titular a %{name}?",
    confirm:
      "Solo esa persona podrá restaurar, transferir o eliminar este espacio. No podrás deshacerlo por tu cuenta.",
    action: "Transferir",
    done: "%{name} ahora es titular",
  },
  delete: {
    title: "Eliminar el espacio",
    warning: "Todo el equipo pierde el acceso a %{name} de inmediato.",
    takeBack:
      "Puedes recuperarlo durante %{days} días, desde tu lista de espacios.",
    purge:
      "Después, cada pin, visita, trato, foto y respaldo desaparece para siempre.",
    exportFirst: "Exporta tus datos antes",
    typeName: "Escribe el nombre del espacio",
    done: "Espacio eliminado",
  },
  takeBack: {
    detail: "Eliminado. Puedes recuperarlo hasta el %{date}.",
    action: "Recuperar",
    confirmTitle: "¿Recuperar %{name}?",
    confirm: "El equipo vuelve a entrar, con todo como estaba.",
  },
  deleteAccount: {
    title: "Eliminar mis datos",
    warning: "Esto no se puede deshacer.",
    goes: "Se eliminan tu cuenta, tu perfil y tus mensajes, y sales de todos tus equipos.",
    stays:
      "Tus pines, visitas, tratos y fotos quedan en la empresa, sin tu nombre.",
    unsent: "Se pierden los cambios que este teléfono aún no haya enviado.",
    ownsTitle: "Aún eres titular de un espacio",
    owns: "Eres titular de %{names}. Primero transfiere o elimina cada espacio tuyo.",
    typeEmail: "Escribe tu correo",
    done: "Tus datos se eliminaron",
  },
  erase: {
    action: "Borrar datos del propietario",
    confirmTitle: "¿Borrar a este propietario?",
    confirm:
      "Su nombre, teléfono, correo, datos del reclamo, notas, fotos y expedientes se borran para siempre, también de los respaldos. Quedan la dirección, los resultados, la etapa y el valor del trato y la marca de no tocar.",
    confirmAction: "Borrar",
    done: "Se borraron los datos del propietario",
  },
  deleted: {
    title: "Pines eliminados",
    hint: "Un pin eliminado sigue en los respaldos anteriores. Búscalo aquí para borrar de ellos los datos y las fotos de su propietario.",
    field: "Dirección, nombre, teléfono o correo",
    search: "Buscar en los respaldos",
    searching: "Buscando en los respaldos",
    none: "No queda por borrar ningún pin eliminado que coincida. Si el pin sigue en el mapa, ábrelo y borra ahí al propietario.",
    erased: "Borrado",
  },
  activity: {
    title: "Registro de actividad",
    none: "Aún no hay actividad",
    noneHint:
      "Aquí aparecen invitaciones, bajas, exportaciones, restauraciones y transferencias.",
    someone: "alguien",
    deeds: {
      joined: "%{actor} se unió",
      left: "%{actor} salió del equipo",
      backed_up: "%{actor} inició un respaldo",
      deleted: "%{actor} eliminó el espacio",
      taken_back: "%{actor} recuperó el espacio",
      account_deleted: "Un miembro eliminó sus propios datos",
      invited: "%{actor} invitó a %{what}",
      invite_revoked: "%{actor} revocó la invitación a %{what}",
      removed: "%{actor} quitó a %{person}",
      transferred: "%{actor} transfirió la titularidad a %{person}",
      role_changed: "%{actor} cambió el rol de %{person} a %{what}",
      exported: "%{actor} exportó: %{what}",
      backup_downloaded: "%{actor} descargó el respaldo del %{what}",
      restored: "%{actor} restauró el respaldo del %{what}",
      restore_unfinished:
        "La restauración del respaldo del %{what}, pedida por %{actor}, quedó a medias",
      renamed: "%{actor} cambió el nombre del espacio a %{what}",
      time_zone_changed: "%{actor} cambió la zona horaria a %{what}",
      homeowner_erased: "%{actor} borró los datos de un propietario",
    },
  },
  privacy: {
    title: "Privacidad",
    you: {
      title: "Sobre ti",
      text: "Hailstep guarda tu correo, tu nombre, tus preferencias y tus mensajes hasta que elimines tus datos. Tus equipos ven tu nombre y tu trabajo, y sus admins ven tu correo.",
    },
    location: {
      title: "Tu ubicación",
      text: "Solo se usa con la app abierta y nunca se rastrean tus movimientos. Una posición se guarda solo cuando tocas una puerta donde estás, empiezas una ruta desde ahí o tomas una foto.",
    },
    homeowners: {
      title: "Sobre los propietarios",
      text: "Las direcciones, los nombres, los teléfonos, las notas y las fotos son del espacio, y solo sus miembros pueden verlos. Un admin puede borrar los datos y las fotos de un propietario que lo pida, desde el pin de su puerta.",
    },
    storage: {
      title: "Dónde se guarda",
      text: "En el servidor de Hailstep y en este teléfono, para que trabajes sin señal. Viaja cifrado. No hay anuncios ni rastreadores. Un espacio eliminado desaparece para siempre a los %{days} días, con sus fotos y respaldos.",
    },
    maps: {
      title: "Mapas",
      text: "Google dibuja el mapa, así que sabe qué lugares miras. Puede pedirse la dirección de un pin al servicio de tu propio teléfono.",
    },
    googlePrivacy: "Política de privacidad de Google",
    googleTerms: "Condiciones de Google Maps",
  },
  codes: {
    backup_damaged:
      "El archivo de este respaldo está dañado o incompleto y no se puede usar.",
    backup_missing:
      "El archivo de este respaldo ya no está en el almacenamiento.",
    backup_newer:
      "Este respaldo es de una versión más nueva de Hailstep. Actualiza el servidor primero.",
    backup_foreign: "Este respaldo es de otro espacio.",
    backup_being_erased:
      "Se están quitando datos borrados de este respaldo. Reintenta en un minuto.",
    restore_unfinished:
      "Hay datos viejos y nuevos mezclados, y los informes pueden estar mal. Quien sea titular debe restaurar pronto ese respaldo otra vez, o el que se hizo justo antes de restaurar.",
    storage_down:
      "No se puede acceder al almacenamiento de los respaldos, así que nada cambió. Reintenta más tarde.",
    search_too_wide:
      "Coinciden demasiadas puertas. Escribe más de la dirección o del nombre.",
    workspace_busy:
      "Hay un respaldo o una importación en curso. Reintenta cuando termine.",
    heir_not_admin: "Solo un admin activo puede ser titular.",
    typed_wrong: "No coincide",
    take_back_over: "Ya es tarde para recuperar este espacio.",
    owns_workspace:
      "Primero transfiere o elimina los espacios de los que eres titular.",
  },
};
