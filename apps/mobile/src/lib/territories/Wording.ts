import { t } from "../../i18n";
import { formatCount } from "../Format";

export function formatSquareMiles(size: number): string {
  const miles = size < 100 ? Number(size.toPrecision(2)) : formatCount(size);
  return t("territories.size", { miles });
}

export function formatPins(count: number, isExact = true): string {
  const total = formatCount(count);
  return isExact
    ? t("territories.pins", { count, total })
    : t("territories.aboutPins", { total });
}
