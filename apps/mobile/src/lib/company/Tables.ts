import { t } from "../../i18n";
import { company } from "../../i18n/locales/en/company";

/** A table that only a newer server knows shows under its own name. */
export function formatTable(table: string): string {
  return table in company.tables
    ? t(`company.tables.${table as keyof typeof company.tables}`)
    : table;
}
