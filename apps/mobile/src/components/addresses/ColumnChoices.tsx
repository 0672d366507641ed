import { FIELDS, fieldText } from "@hailstep/file-formats";
import type { ChosenField, Plan, Sheet as Table } from "@hailstep/file-formats";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  ListGroup,
  ListRow,
  MultiChoice,
  Section,
  Sheet,
  Text,
} from "..";
import { t } from "../../i18n";
import { columnName } from "../../lib/addresses/Wording";
import { correctPlan } from "../../stores/Imports";

function exampleOf({ sample }: Table, columns: number[]): string {
  const row = sample.find((one) => fieldText(one, columns));
  return row ? fieldText(row, columns).replace(/^(.{40}).+/, "$1…") : "";
}

type ColumnChoicesProps = { table: Table; plan: Plan };

/** Which columns make each field, as guessed, for a person to correct. */
export function ColumnChoices({ table, plan }: ColumnChoicesProps): ReactNode {
  const [open, setOpen] = useState<ChosenField | null>(null);
  const { columns } = plan;
  const isDrawn = table.sample.some(({ geometry }) => geometry);
  const fields = FIELDS[plan.kind].filter(
    (field) => !isDrawn || !["lat", "lng", "shape"].includes(field),
  );
  return (
    <Section title={t("addresses.columns.title")}>
      <ListGroup>
        {fields.map((field) => {
          const names = columns[field].map((column) =>
            columnName(table, column),
          );
          const example = exampleOf(table, columns[field]);
          return (
            <ListRow
              key={field}
              title={t(`addresses.field.${field}`)}
              detail={
                names.length > 0
                  ? t("addresses.columns.from", { names: names.join(" + ") })
                  : t("addresses.columns.none")
              }
              onPress={() => setOpen(field)}
            >
              {example ? <Text variant="caption">{example}</Text> : null}
            </ListRow>
          );
        })}
      </ListGroup>
      {open && (
        <Sheet
          title={t(`addresses.field.${open}`)}
          onClose={() => setOpen(null)}
        >
          <Text variant="strong">
            {exampleOf(table, columns[open]) || t("addresses.columns.none")}
          </Text>
          <MultiChoice
            label={t("addresses.columns.choose")}
            options={table.headers.map((_, column) => ({
              value: column,
              label: [columnName(table, column), exampleOf(table, [column])]
                .filter(Boolean)
                .join(": "),
            }))}
            values={columns[open]}
            onChange={(chosen) =>
              correctPlan({ columns: { ...columns, [open]: chosen } })
            }
          />
          <Button label={t("common.done")} onPress={() => setOpen(null)} />
        </Sheet>
      )}
    </Section>
  );
}
