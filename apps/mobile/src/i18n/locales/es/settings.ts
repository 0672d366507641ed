import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  profile: "Perfil",
  saveName: "Guardar nombre",
  thisPhone: "Este teléfono",
  theme: "Tema",
  automatic: "Automático",
  light: "Claro",
  dark: "Oscuro",
  language: "Idioma",
  translation: "La traducción al español la hizo un modelo de lenguaje.",
  mailLanguageKept: "Sin conexión, tus correos siguen en el idioma anterior.",
  mapsApp: "Navegar con",
  alerts: "Alertas",
  storage: "Almacenamiento",
  sources: "Fuentes y aviso",
  account: "Cuenta",
  privacyPolicy: "Política de privacidad completa",
  signOut: {
    title: "¿Cerrar sesión?",
    message: "Necesitarás conexión y un código nuevo para volver a entrar.",
    unsent: {
      one: "Hay 1 cambio sin enviar. Se queda en este teléfono y se envía cuando vuelvas a entrar aquí.",
      other:
        "Hay %{count} cambios sin enviar. Se quedan en este teléfono y se envían cuando vuelvas a entrar aquí.",
    },
  },
};
