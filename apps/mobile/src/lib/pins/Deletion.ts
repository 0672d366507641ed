import { t } from "../../i18n";
import type { AppView } from "../sync/Model";

const LOST = [
  "visits",
  "followUps",
  "deals",
  "photos",
  "evidenceCases",
] as const;

/** What goes with a pin, in words, for the question before it is deleted. */
export function describeDeletion(view: AppView, pinId: string): string {
  const lost = LOST.flatMap((table) => {
    const count = view.find(table, pinId).length;
    return count > 0 ? t(`pins.delete.${table}`, { count }) : [];
  });
  const routes = view.find("routes", pinId);
  return [
    ...(lost.length > 0
      ? [t("pins.delete.takes", { list: lost.join(", ") })]
      : []),
    ...routes.map(({ name }) => t("pins.delete.leaves", { name })),
    t("pins.delete.final"),
  ].join(" ");
}
