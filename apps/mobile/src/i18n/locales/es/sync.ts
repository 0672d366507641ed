import type { sync as english } from "../en/sync";

export const sync: typeof english = {
  headline: {
    synced: "Sincronizado",
    updating: "Actualizando",
    sending: { one: "Enviando 1 cambio", other: "Enviando %{count} cambios" },
    offline: "Sin conexión – nada en cola",
    queued: {
      one: "Sin conexión – 1 cambio en cola",
      other: "Sin conexión – %{count} cambios en cola",
    },
    paused: {
      one: "En pausa – 1 cambio en cola",
      other: "En pausa – %{count} cambios en cola",
    },
    behind: "Sin actualizar",
    notices: {
      one: "1 cambio por revisar",
      other: "%{count} cambios por revisar",
    },
    failed: { one: "1 cambio falló", other: "%{count} cambios fallaron" },
    signed_out: "Vuelve a entrar para sincronizar",
    not_member: "No se sincroniza",
  },
  advice: {
    synced: "Tu equipo tiene todo tu trabajo, y tú tienes el suyo.",
    updating: "Descargando las novedades. Puedes seguir trabajando.",
    sending: "Tu trabajo está guardado en este teléfono y va en camino.",
    offline:
      "Sigue trabajando. Lo que guardes queda en este teléfono y se envía cuando vuelva la señal.",
    queued:
      "Tu trabajo está guardado en este teléfono. Se enviará automáticamente cuando vuelva la señal.",
    paused:
      "Hay una restauración o un recuento en curso. Tu trabajo está guardado y se enviará después.",
    behind:
      "Nuestro servidor no está enviando parte del trabajo de tu equipo, y puede faltar en el mapa y las listas. El teléfono sigue intentándolo, y tu trabajo está a salvo.",
    notices: "Tu trabajo se envió, pero no todo quedó como lo anotaste.",
    failed:
      "No se pierde nada. Un cambio fallido queda en este teléfono hasta que lo reintentes o descartes.",
    signed_out:
      "Tu sesión terminó. No se pierde nada: tu trabajo queda en este teléfono y se envía cuando entres.",
    not_member:
      "Ya no tienes acceso a este espacio. Tu trabajo sin enviar queda en este teléfono.",
  },
  open: "Abre la pantalla de sincronización",
  lastSync: "Última sincronización",
  never: "Aún no",
  now: "Sincronizar ahora",
  retryAll: "Reintentar todo",
  groups: {
    failed: "Fallidos",
    held: "En espera de un cambio fallido",
    notices: "Por revisar",
    waiting: "En espera",
  },
  failedCount: { one: "1 fallido", other: "%{count} fallidos" },
  failed: "No se envió.",
  tryingAgain: "Reintentando (%{made} de %{most} intentos usados).",
  unknownChange: "Un cambio de otra versión",
  openPin: "Abrir pin",
  understood: "Entendido",
  discard: {
    title: "¿Descartar este cambio?",
    message: "Tu equipo nunca lo recibirá. No se puede deshacer.",
    action: "Descartar",
  },
  storage: {
    used: "Espacio usado",
    hint: "Los pines, el historial y las tormentas se guardan en este teléfono para trabajar sin señal.",
    free: "Liberar espacio",
    question: "¿Liberar espacio?",
    whatGoes:
      "Los lugares que solo miraste y los espacios de trabajo cerrados necesitarán señal para volver a cargar. El trabajo sin enviar se conserva.",
    freed: "Se liberaron %{size}",
    allNeeded: "Todo lo guardado hace falta para trabajar sin señal",
  },
  left: "Ya no tienes acceso a %{name}.",
  unopened: {
    title: "No se puede leer el almacenamiento",
    message:
      "No se ha borrado nada. Inténtalo de nuevo o reinicia el teléfono si continúa.",
  },
  codes: {
    storage_full:
      "No se guardó: el teléfono no tiene espacio. Libera espacio y vuelve a guardar.",
    workspace_closed:
      "No se guardó: el espacio de trabajo se cerró. Ábrelo de nuevo.",
    unreadable:
      "Esta versión de Hailstep no puede leerlo. Actualiza Hailstep. Se conserva hasta entonces.",
  },
};
