import { t } from "../i18n";

/** The three cautions and the statement of no affiliation. */
export function disclaimerText(): string {
  return (["archives", "proof", "verify", "affiliation"] as const)
    .map((part) => t(`common.disclaimer.${part}`))
    .join(" ");
}
