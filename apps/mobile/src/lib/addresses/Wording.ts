import type { Import } from "@hailstep/domain";
import type { Sheet } from "@hailstep/file-formats";
import { t } from "../../i18n";
import type { TextKey } from "../../i18n";
import { formatCount } from "../Format";

/** A text with `one` and `other` forms, whose `%{number}` has its commas. */
export function counted(
  key: TextKey,
  count: number,
  values: Record<string, string | number> = {},
): string {
  return t(key, { ...values, count, number: formatCount(count) });
}

/** Such as "45,390 houses" or "78 territories". */
export function amountOf(kind: Import["kind"], count: number): string {
  return counted(`addresses.amount.${kind}`, count);
}

export function columnName({ headers }: Sheet, column: number): string {
  return (
    headers[column] || t("addresses.columns.unnamed", { number: column + 1 })
  );
}

export function importName({ kind, name }: Import): string {
  const title = kind === "houses" && t("addresses.pinAll.title");
  return [title, name].filter(Boolean).join(": ");
}
