import { CODE_MINUTES, LOCK_MINUTES, TAKE_BACK_DAYS } from "@hailstep/domain";
import type { Language } from "@hailstep/domain";

const en = {
  title: "Delete my data",
  goes: "Your Hailstep account, profile and inbox are deleted, and you leave every team.",
  stays:
    "Your pins, visits, deals and photos stay with the company, without your name.",
  email: {
    intro: () => "We'll send a 6-digit code to the address you sign in with.",
    label: "E-mail",
    action: "Send code",
  },
  code: {
    intro: (email: string) =>
      `We sent a code to ${email}. It works for ${CODE_MINUTES} minutes. Deleting can't be undone.`,
    label: "6-digit code",
    action: "Delete my data",
  },
  typedName: {
    intro: (name: string) =>
      `You own ${name}. Deleting it shuts the whole team out at once, and after ${TAKE_BACK_DAYS} days every pin, visit, deal, photo and backup is gone for good. You won't be able to take it back. To keep it for the team, first transfer it in the app.`,
    label: "Type the workspace's name",
    action: "Delete the workspace and my data",
  },
  done: "Your data has been deleted. To clear what a phone keeps, remove Hailstep from it.",
  refusals: {
    malformed: "Enter an e-mail address, such as name@company.com.",
    code_wrong: "That code is not right. Check the newest e-mail.",
    code_expired: "That code has expired or been used. Send a new one.",
    email_locked: `Too many wrong codes. Try again in ${LOCK_MINUTES} minutes.`,
    rate_limited: "Too many tries. Wait a while and try again.",
    mail_failed: "The e-mail could not be sent. Try again.",
    typed_wrong: "That doesn't match.",
    server_error: "Something went wrong on our server. Try again.",
  },
};

const es: typeof en = {
  title: "Eliminar mis datos",
  goes: "Se eliminan tu cuenta de Hailstep, tu perfil y tus mensajes, y sales de todos tus equipos.",
  stays:
    "Tus pines, visitas, tratos y fotos quedan en la empresa, sin tu nombre.",
  email: {
    intro: () =>
      "Enviaremos un código de 6 dígitos al correo con el que entras.",
    label: "Correo",
    action: "Enviar código",
  },
  code: {
    intro: (email) =>
      `Enviamos un código a ${email}. Sirve durante ${CODE_MINUTES} minutos. La eliminación no se puede deshacer.`,
    label: "Código de 6 dígitos",
    action: "Eliminar mis datos",
  },
  typedName: {
    intro: (name) =>
      `Eres titular de ${name}. Al eliminarlo, todo el equipo pierde el acceso de inmediato, y a los ${TAKE_BACK_DAYS} días cada pin, visita, trato, foto y respaldo desaparece para siempre. No podrás recuperarlo. Para que el equipo lo conserve, primero transfiérelo en la app.`,
    label: "Escribe el nombre del espacio",
    action: "Eliminar el espacio y mis datos",
  },
  done: "Tus datos se eliminaron. Para borrar lo que guarda un teléfono, desinstala Hailstep.",
  refusals: {
    malformed: "Escribe un correo, como nombre@empresa.com.",
    code_wrong: "El código no es correcto. Revisa el correo más reciente.",
    code_expired: "El código venció o ya se usó. Pide otro.",
    email_locked: `Demasiados códigos incorrectos. Reintenta en ${LOCK_MINUTES} minutos.`,
    rate_limited: "Demasiados intentos. Espera un rato y reintenta.",
    mail_failed: "No se pudo enviar el correo. Reintenta.",
    typed_wrong: "No coincide.",
    server_error: "Algo falló en nuestro servidor. Reintenta.",
  },
};

export const WORDS: Record<Language, typeof en> = { en, es };
