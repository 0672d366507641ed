import type { Language, StormAlert, User } from "@hailstep/domain";
import type { Mail } from "../../mail/Mailer";

type Words = Record<StormAlert["touched"], (name: string) => string> & {
  hail(inches: string): string;
  wind(mph: number | null): string;
  near(place: string): string;
  sample: string;
  closing: string[];
};

const WORDS: Record<Language, Words> = {
  en: {
    hail: (inches) => `Hail up to ${inches} in`,
    wind: (mph) => `Wind up to ${mph} mph`,
    near: (place) => ` near ${place}`,
    sample: "Sample storm: ",
    customer: () => "It passed over a past customer.",
    territory: (name) => `It touched the territory ${name}.`,
    watch_area: (name) => `It touched the watch area ${name}.`,
    closing: [
      "Open Storms in Hailstep to see where it fell and where each record came from.",
      "Early weather records are preliminary or estimated. They do not prove damage at a structure, and are not insurance or engineering determinations. Verify them, and pair them with a qualified physical inspection. Hailstep has no affiliation with any government or political entity.",
      "You can turn these e-mails off in Hailstep, under Settings.",
    ],
  },
  es: {
    hail: (inches) => `Granizo de hasta ${inches} pulg.`,
    wind: (mph) => `Viento de hasta ${mph} mph`,
    near: (place) => ` cerca de ${place}`,
    sample: "Tormenta de ejemplo: ",
    customer: () => "Pasó sobre un cliente anterior.",
    territory: (name) => `Alcanzó el territorio ${name}.`,
    watch_area: (name) => `Alcanzó la zona de vigilancia ${name}.`,
    closing: [
      "Abre Tormentas en Hailstep para ver dónde cayó y de dónde viene cada registro.",
      "Los primeros registros meteorológicos son preliminares o estimados. No prueban daños en una estructura ni son dictámenes de seguros o de ingeniería. Verifícalos y acompáñalos de una inspección física calificada. Hailstep no está afiliado a ninguna entidad gubernamental ni política.",
      "Puedes desactivar estos correos en Hailstep, en Ajustes.",
    ],
  },
};

export function stormMail(
  user: User,
  alert: StormAlert,
  workspaceName: string,
): Mail {
  const words = WORDS[user.language];
  const { hailInches, windMph, place, timeZone } = alert;
  const subject = [
    alert.isSample ? words.sample : "",
    hailInches ? words.hail(hailInches.toFixed(2)) : words.wind(windMph),
    place ? words.near(place) : "",
  ].join("");
  const date = new Date(alert.occurredAt).toLocaleDateString(user.language, {
    dateStyle: "full",
    timeZone,
  });
  const paragraphs = [
    `${subject}\n${date}`,
    `${workspaceName}: ${words[alert.touched](alert.name)}`,
    ...words.closing,
  ];
  return { to: user.email, subject, text: paragraphs.join("\n\n") };
}
