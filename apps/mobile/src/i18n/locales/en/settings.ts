export const settings = {
  profile: "Profile",
  saveName: "Save name",
  thisPhone: "This phone",
  theme: "Theme",
  automatic: "Automatic",
  light: "Light",
  dark: "Dark",
  language: "Language",
  translation: "The Spanish translation was made by a language model.",
  mailLanguageKept:
    "With no connection, your e-mails stay in the former language.",
  mapsApp: "Navigate with",
  alerts: "Alerts",
  storage: "Storage",
  sources: "Sources and disclaimer",
  account: "Account",
  privacyPolicy: "Full privacy policy",
  signOut: {
    title: "Sign out?",
    message: "You will need a connection and a new code to sign in again.",
    unsent: {
      one: "1 change has not been sent. It stays on this phone, and goes out when you sign in here again.",
      other:
        "%{count} changes have not been sent. They stay on this phone, and go out when you sign in here again.",
    },
  },
};
