import type { team as english } from "../en/team";

export const team: typeof english = {
  members: "Miembros",
  invites: "Invitaciones",
  search: "Buscar a una persona",
  nobodyFound: "Ningún miembro coincide",
  offline: "Las invitaciones y los cambios al equipo necesitan conexión.",
  notLoaded: "No se cargaron las invitaciones ni los correos.",
  unnamed: "Miembro nuevo",
  you: "%{name} (tú)",
  alone:
    "Por ahora solo estás tú. Invita a tus representantes y dale a cada uno un territorio.",
  noneJoined:
    "Tus representantes aparecerán aquí cuando acepten una invitación de Menú → Equipo.",
  territories: { one: "1 territorio", other: "%{count} territorios" },
  noTerritory: "Aún sin territorio",
  giveTerritory: "Asignar un territorio",
  role: {
    label: "Rol",
    rep: "Un representante ve los pines de sus territorios y los que agrega.",
    admin:
      "Un admin ve todo y gestiona el equipo, los territorios y los respaldos.",
    owner:
      "El titular es un admin que también puede restaurar, transferir o eliminar el espacio.",
    changeAction: "Cambiar rol",
    changeTitle: "¿Cambiar el rol de %{name}?",
    change: { admin: "Hacer admin", rep: "Hacer representante" },
    changed: "Rol cambiado",
    invitesEnd: "Se revocan las invitaciones que envió y que siguen abiertas.",
  },
  invite: {
    title: "Invitar personas",
    single: "Invitación",
    emails: "Correos",
    emailsHint:
      "Escribe o pega hasta %{most}. Cada uno recibe un código que sirve una vez, por %{days} días.",
    language: "Idioma del correo",
    send: { one: "Enviar invitación", other: "Enviar %{count} invitaciones" },
    sent: {
      one: "1 invitación enviada",
      other: "%{count} invitaciones enviadas",
    },
    notAddresses: "No es un correo: %{entries}",
    outcome: {
      already_member: "%{email} ya está en el equipo.",
      rate_limited:
        "%{email} recibió demasiadas invitaciones. Reintenta en una hora.",
      mail_failed: "No se pudo enviar el correo a %{email}. Reintenta.",
    },
    pending: "Pendiente",
    expired: "Vencida",
    expires: "%{role} · Hasta el %{date}",
    resend: "Enviar de nuevo",
    resendHint:
      "Al enviarla de nuevo se crea otro código. El anterior deja de servir.",
    revoke: "Revocar invitación",
    revoked: "Invitación revocada",
  },
  remove: {
    start: "Quitar del equipo",
    title: "¿Quitar a %{name}?",
    message:
      "Pierde el acceso de inmediato y su teléfono borra su copia al conectarse. Sus visitas y tratos cerrados quedan a su nombre.",
    heir: "¿Quién se queda con sus rutas, pendientes y tratos?",
    withTerritories: "Pasar también sus territorios",
    action: "Quitar",
    done: "Se quitó a %{name}",
    handingOver: "Traspasando su trabajo",
    notHandedOver:
      "Puede que conserve algunas rutas, pendientes y tratos. Abre cada uno para asignarlo a otra persona.",
  },
  accept: {
    title: "Aceptar invitación",
    intro:
      "Tu correo de invitación trae un código. Con él entras y te unes al equipo.",
    code: "Código de invitación",
    codeHint: "Pega el código o su enlace.",
    action: "Unirme al equipo",
    invalidHint:
      "Venció, ya se usó o fue revocada. Pide otra a tu admin. Si ya te uniste, entra con tu correo.",
    joined: "Te uniste a %{name}",
    switchTitle: "¿Cambiar de cuenta?",
    switchMessage:
      "Esta invitación es para %{email} y tu sesión es de %{current}. Al aceptar se cierra esa sesión. Su trabajo sin enviar queda en este teléfono.",
    switchAction: "Cambiar y unirme",
  },
  codes: {
    invite_invalid: "La invitación ya no es válida",
    invite_for_another: "Esta invitación es para otra cuenta.",
    invite_accepted: "Esa invitación ya se aceptó. Quita al miembro.",
    invite_code_invalid: "Escribe las 20 letras y dígitos del correo",
    too_many_invites: "Invita hasta 50 personas a la vez",
    owner_stays: "No se puede quitar al titular ni cambiar su rol.",
  },
};
