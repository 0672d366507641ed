import type { inbox as english } from "../en/inbox";

export const inbox: typeof english = {
  channel: "Tormentas y trabajo nuevo",
  open: "Abrir",
  new: "Nuevo",
  unread: { one: "1 mensaje sin leer", other: "%{count} mensajes sin leer" },
  markAll: "Marcar todo como leído",
  empty: {
    title: "Aún no hay nada",
    message:
      "Aquí aparecen las alertas de tormenta, y las rutas y los territorios que te asignen.",
  },
  route: "Ruta nueva: %{name}",
  stops: { one: "1 parada", other: "%{count} paradas" },
  territory: "Territorio nuevo: %{name}",
  territoryBody: "Ya está en tu mapa, con sus pines.",
  restore: "Una restauración quedó a medias",
  restoreBody:
    "Hay datos viejos y nuevos mezclados hasta que quien sea titular restaure otra vez el respaldo del %{time}, o el que se hizo justo antes de restaurar.",
  storm: "%{storm} cerca de %{place}",
  touched: {
    customer: "Sobre un cliente anterior",
    territory: "Alcanzó el territorio %{name}",
    watch_area: "Alcanzó la zona de vigilancia %{name}",
  },
  alerts: {
    title: "Ajustes de alertas",
    storms: "Alertas de tormenta",
    stormsHint:
      "Una por cada tormenta nueva que alcance una zona de vigilancia, un territorio o un cliente anterior.",
    mail: "También por correo",
    mailHint: "El correo te llega pronto aunque la app esté cerrada.",
    blocked:
      "Este teléfono bloquea las notificaciones de Hailstep. Los avisos siguen llegando a Mensajes.",
    unblock: "Abrir los ajustes del teléfono",
  },
};
